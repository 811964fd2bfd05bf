/** The control that adds a force or unit; at the limit it states the limit instead. */

import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../common';

export interface AddRowProps {
  label: string;
  'aria-label'?: string;
  canAdd: boolean;
  limitMessage: string;
  style?: StyleProp<ViewStyle>;
  onAdd: () => void;
}

export function AddRow({
  label,
  'aria-label': ariaLabel = label,
  canAdd,
  limitMessage,
  style,
  onAdd,
}: AddRowProps): JSX.Element {
  if (!canAdd) {
    return (
      <View style={[styles.row, style]}>
        <AppText variant="caption" color={colors.textSecondary}>
          {limitMessage}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable aria-label={ariaLabel} style={[styles.row, style]} onPress={onAdd}>
      <Icon name="add" size={20} />
      <AppText variant="bodyStrong" color={colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
