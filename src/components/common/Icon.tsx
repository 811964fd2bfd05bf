/** A decorative glyph, hidden from screen readers; the control around it carries the label. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { JSX } from 'react';

import { colors } from '../../styles';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = colors.primary }: IconProps): JSX.Element {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
