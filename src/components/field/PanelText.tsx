/** Text on a panel over the map. */

import type { JSX } from 'react';

import { colors } from '../../styles';
import { AppText, type AppTextProps } from '../common';
import { MAX_PANEL_FONT_SCALE } from './panelFontScale';

export function PanelText(props: AppTextProps): JSX.Element {
  return (
    <AppText color={colors.textOnDark} maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE} {...props} />
  );
}
