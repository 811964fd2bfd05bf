/** The labelled button. A screen has at most one of the `primary` variant. */

import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { fill: colors.action, border: colors.action, text: colors.textOnDark },
  secondary: { fill: colors.surface, border: colors.inputBorder, text: colors.primary },
  danger: { fill: colors.danger, border: colors.danger, text: colors.textOnDark },
  dangerOutline: { fill: colors.surface, border: colors.dangerBorder, text: colors.danger },
  raised: { fill: colors.primaryRaised, border: colors.primaryRaised, text: colors.textOnDark },
};

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: ActionButtonProps): JSX.Element {
  const { fill, border, text } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={text} />}
      <AppText variant="button" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
