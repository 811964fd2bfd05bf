/** The corner marks that show where to aim. A code is read anywhere in the camera's view. */

import type { JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS_PATH =
  'M2 20V9a7 7 0 0 1 7-7h11M80 2h11a7 7 0 0 1 7 7v11M98 80v11a7 7 0 0 1-7 7H80M20 98H9a7 7 0 0 1-7-7V80';

export interface ScanFrameProps {
  color: string;
}

export function ScanFrame({ color }: ScanFrameProps): JSX.Element {
  const size = useWindowDimensions().width * 0.68;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Path d={CORNERS_PATH} stroke={color} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
