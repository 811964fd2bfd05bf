/** The user's own position, larger than a teammate's marker and without a label. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../core/geo';
import { OWN_SYMBOL_SIZE } from '../../core/markers';
import { colors, radius } from '../../styles';
import { BitmapMarker } from './BitmapMarker';
import { Z_INDEXES } from './zIndexes';

const SIZE = 48;

export interface OwnMarkerProps {
  position: Position;
  color: string;
}

export function OwnMarker({ position, color }: OwnMarkerProps): JSX.Element {
  return (
    <BitmapMarker
      testID="own-marker"
      aria-label="Your position"
      position={position}
      width={SIZE}
      height={SIZE}
      zIndex={Z_INDEXES.ownMarker}
      appearanceKey={color}
    >
      <View style={[styles.circle, styles.halo]}>
        <View style={[styles.circle, styles.disc, { backgroundColor: color }]}>
          <View style={[styles.circle, styles.center]} />
        </View>
      </View>
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  halo: {
    width: SIZE,
    borderWidth: 1,
    borderColor: colors.haloStroke,
    backgroundColor: colors.haloFill,
  },
  disc: { width: OWN_SYMBOL_SIZE, borderWidth: 3, borderColor: colors.surface },
  center: { width: 6, backgroundColor: colors.surface },
});
