/** A reticle on the target, outlined so that it shows on both forest and sand. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../core/geo';
import { colors, radius } from '../../styles';
import { BitmapMarker } from './BitmapMarker';
import { Z_INDEXES } from './zIndexes';

const SIZE = 48;
const TICK_LENGTH = 16;
const TICK_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

export interface TargetMarkerProps {
  position: Position;
}

export function TargetMarker({ position }: TargetMarkerProps): JSX.Element {
  return (
    <BitmapMarker
      testID="target-marker"
      aria-label="Target"
      position={position}
      width={SIZE}
      height={SIZE}
      zIndex={Z_INDEXES.targetMarker}
    >
      <View style={[styles.part, styles.ringOutline]} />
      {TICK_ANGLES.map((angle) => (
        <View
          key={angle}
          style={[
            styles.part,
            styles.outlinedFill,
            styles.tick,
            { transform: [{ rotate: angle }, { translateY: (SIZE - TICK_LENGTH) / 2 }] },
          ]}
        />
      ))}
      <View style={[styles.part, styles.ring]} />
      <View style={[styles.part, styles.outlinedFill, styles.center]} />
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute', borderRadius: radius.round },
  outlinedFill: { borderWidth: 1, borderColor: colors.navy, backgroundColor: colors.target },
  ringOutline: { width: 34, height: 34, borderWidth: 5, borderColor: colors.navy },
  ring: { width: 32, height: 32, borderWidth: 3, borderColor: colors.target },
  tick: { width: 5, height: TICK_LENGTH },
  center: { width: 7, height: 7 },
});
