/** A short form in a sheet. A tap outside it submits, so only Cancel discards what was typed. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { ActionButton, BottomSheet } from '../common';

export interface FormSheetProps {
  title: string;
  onSubmit: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function FormSheet({ title, onSubmit, onCancel, children }: FormSheetProps): JSX.Element {
  return (
    <BottomSheet isVisible title={title} onDismiss={onSubmit}>
      {children}
      <View style={styles.buttons}>
        <ActionButton label="Cancel" variant="secondary" style={styles.button} onPress={onCancel} />
        <ActionButton label="Done" style={styles.button} onPress={onSubmit} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flex: 1 },
});
