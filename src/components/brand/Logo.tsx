/** The mark of `assets/logo.svg`. It is drawn for a navy background. */

import type { JSX } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../styles';

const GRID_PATH = 'M34 10v76M62 10v76M10 34h76M10 62h22M64 62h22';
const CORNERS_PATH =
  'M10 26V14a4 4 0 0 1 4-4h12M70 10h12a4 4 0 0 1 4 4v12M86 70v12a4 4 0 0 1-4 4H70M26 86H14a4 4 0 0 1-4-4V70';
const ARROW_PATH = 'M48 22 69 72 48 60 27 72z';

export interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): JSX.Element {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Path d={GRID_PATH} stroke={colors.logoGrid} strokeWidth={2.5} />
      <Path d={CORNERS_PATH} stroke={colors.textOnDark} strokeWidth={5} strokeLinecap="round" />
      <Path
        d={ARROW_PATH}
        fill={colors.logoArrow}
        stroke={colors.navy}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
