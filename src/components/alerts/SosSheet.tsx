/** Explains what an SOS does and does not do. It opens when the SOS button is only tapped. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { touchTarget } from '../../styles';
import { ActionButton, BottomSheet, ButtonRow, Notice } from '../common';
import { SosButton } from './SosButton';

export interface SosSheetProps {
  isVisible: boolean;
  onRaise: () => void;
  onClose: () => void;
}

export function SosSheet({ isVisible, onRaise, onClose }: SosSheetProps): JSX.Element {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="SOS is for a real injury"
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <ActionButton
            label="Close"
            variant="secondary"
            onPress={onClose}
            style={styles.closeButton}
          />
          <SosButton isWide onRaise={onRaise} />
        </ButtonRow>
      }
    >
      <Notice icon="location" message="It reveals your position to everyone, in every force." />
      <Notice
        icon="cellular"
        message="It reaches only phones that are connected, or sharing with the screen off."
      />
      <Notice
        icon="call"
        tone="danger"
        message="It does not call emergency services. If it is serious, call them too."
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { minHeight: touchTarget.map },
});
