/** The part of the map or image that no panel covers, with a crosshair at its center. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { EdgePadding } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { colors, radius, spacing, touchTarget } from '../../styles';

/** Four ticks around a center dot. */
const CROSSHAIR_PATH = 'M24 3v14M24 31v14M3 24h14M31 24h14M24 24h0.01';

export interface CrosshairAreaProps {
  /** Buttons, shown at the bottom right. */
  children?: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Returns the edges under the top bar and under the panel's rounded corners. */
export function useCrosshairAreaInsets(): EdgePadding {
  const { top } = useSafeAreaInsets();
  return { top: top + spacing.sm + touchTarget.map, right: 0, bottom: radius.sheet, left: 0 };
}

export function CrosshairArea({ children, onLayout }: CrosshairAreaProps): JSX.Element {
  const insets = useCrosshairAreaInsets();
  return (
    <View style={[styles.area, insets]} onLayout={onLayout}>
      <View testID="crosshair" style={styles.crosshair}>
        <Svg width={48} height={48}>
          <Path d={CROSSHAIR_PATH} stroke={colors.navy} strokeWidth={5} strokeLinecap="round" />
          <Path
            d={CROSSHAIR_PATH}
            stroke={colors.textOnDark}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    pointerEvents: 'box-none',
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  crosshair: { pointerEvents: 'none' },
  buttons: { position: 'absolute', right: spacing.md, bottom: spacing.md, gap: spacing.sm },
});
