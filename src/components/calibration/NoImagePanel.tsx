/** The panel of an operation without an overlay. */

import type { JSX } from 'react';

import { colors } from '../../styles';
import { ActionButton, AppText, FooterBar } from '../common';
import { ControlPanel } from './ControlPanel';

export interface NoImagePanelProps {
  isPicking: boolean;
  onChooseImage: () => void;
}

export function NoImagePanel({ isPicking, onChooseImage }: NoImagePanelProps): JSX.Element {
  return (
    <ControlPanel
      footer={
        <FooterBar>
          <ActionButton
            label="Choose image"
            icon="image-outline"
            isBusy={isPicking}
            onPress={onChooseImage}
          />
        </FooterBar>
      }
    >
      <AppText role="heading" variant="title">
        Add your field map
      </AppText>
      <AppText color={colors.textSecondary}>
        Move the crosshair to your field, then choose a JPEG or PNG to lay over it.
      </AppText>
    </ControlPanel>
  );
}
