/** Fills its parent with navy and a faint map grid. Render it as the first child. */

import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colors } from '../../styles';

const CELL_SIZE = 39;
const CELL_EDGES_PATH = `M0 ${CELL_SIZE - 0.5}H${CELL_SIZE - 0.5}V0`;

export function GridBackdrop(): JSX.Element {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={CELL_EDGES_PATH} fill="none" stroke={colors.navyGridLine} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none', backgroundColor: colors.navy },
});
