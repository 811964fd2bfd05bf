/** The text and buttons of an expanded `AlertBanner`. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { ActionButton, AppText, type ActionButtonProps } from '../common';

export function BannerText({ children }: { children: ReactNode }): JSX.Element {
  return (
    <AppText variant="caption" color={colors.textOnDark} style={styles.text}>
      {children}
    </AppText>
  );
}

export function BannerButtonRow({ children }: { children: ReactNode }): JSX.Element {
  return <View style={styles.row}>{children}</View>;
}

export function BannerButton(props: ActionButtonProps): JSX.Element {
  return <ActionButton variant="secondary" style={styles.button} {...props} />;
}

export interface BannerConfirmationProps {
  question: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks in place: the bar may be inside a modal, over which iOS would not present a dialog. */
export function BannerConfirmation({
  question,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: BannerConfirmationProps): JSX.Element {
  return (
    <>
      <BannerText>{question}</BannerText>
      <BannerButtonRow>
        <BannerButton
          label={confirmLabel}
          variant="dangerOutline"
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <BannerButton label="Keep SOS" isDisabled={isBusy} onPress={onCancel} />
      </BannerButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs, borderWidth: 0 },
});
