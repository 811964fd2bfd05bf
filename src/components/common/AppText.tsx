/** Text in one of the theme's styles. */

import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textStyles, type TextVariant } from '../../styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
