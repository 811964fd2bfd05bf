/** An icon-only button. `floating` sits on the map and `raised` on a navy panel, both glove-sized. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, shadows, touchTarget } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLOR_BY_VARIANT = {
  plain: colors.primary,
  outlined: colors.primary,
  floating: colors.textOnDark,
  raised: colors.textOnDark,
};

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: IconButtonProps): JSX.Element {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color ?? ICON_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const standardSize = { width: touchTarget.standard, height: touchTarget.standard };
const mapSize = { width: touchTarget.map, height: touchTarget.map };

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  plain: standardSize,
  outlined: {
    ...standardSize,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  floating: {
    ...mapSize,
    ...shadows.floating,
    borderRadius: radius.panel,
    backgroundColor: colors.navyPanel,
  },
  raised: { ...mapSize, backgroundColor: colors.primaryRaised },
});
