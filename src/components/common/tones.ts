/** Background and text pairs that reach a contrast of 4.5:1. */

import { colors } from '../../styles';

export const COLORS_BY_TONE = {
  neutral: { fill: colors.tint, text: colors.primary },
  action: { fill: colors.actionTint, text: colors.actionText },
  success: { fill: colors.successTint, text: colors.success },
  warning: { fill: colors.warningTint, text: colors.warningText },
  danger: { fill: colors.dangerTint, text: colors.danger },
};

export type Tone = keyof typeof COLORS_BY_TONE;
