/** The commander's position, smaller than on the Field Map so that it covers no landmark. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../core/geo';
import { colors, radius } from '../../styles';
import { BitmapMarker } from '../map';

const DOT_SIZE = 16;

export interface OwnPositionDotProps {
  position: Position;
}

export function OwnPositionDot({ position }: OwnPositionDotProps): JSX.Element {
  return (
    <BitmapMarker
      testID="own-position-dot"
      aria-label="Your position"
      position={position}
      width={DOT_SIZE}
      height={DOT_SIZE}
      zIndex={0}
    >
      <View style={styles.dot} />
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.round,
    backgroundColor: colors.primaryRaised,
  },
});
