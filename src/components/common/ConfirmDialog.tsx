/** Asks before an action; the `danger` tone marks one that cannot be undone. */

import type { JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius } from '../../styles';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { ModalLayer } from './ModalLayer';
import { StateMessage } from './StateMessage';

export interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  tone?: 'danger' | 'neutral';
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  isBusy = false,
  onConfirm,
  onCancel,
  ...messageProps
}: ConfirmDialogProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} justifyContent="center" onDismiss={onCancel}>
      <ScrollView
        bounces={false}
        style={[styles.dialog, { marginBottom: insets.bottom }]}
        contentContainerStyle={styles.content}
      >
        <StateMessage tone={tone} {...messageProps}>
          <ButtonRow>
            <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
            <ActionButton
              label={confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </ButtonRow>
        </StateMessage>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 440,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: 20 },
});
