/** The user's position: an arrow along the compass heading, or a disc without one. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../core/geo';
import { OWN_SYMBOL_SIZE } from '../../core/markers';
import { colors, radius } from '../../styles';
import { Icon } from '../common';
import { BitmapMarker } from './BitmapMarker';
import { Z_INDEXES } from './zIndexes';

const BITMAP_SIZE = 56;

export interface OwnMarkerProps {
  position: Position;
  color: string;
  /** Clockwise from true north. */
  headingDegrees?: number | null;
}

export function OwnMarker({ position, color, headingDegrees = null }: OwnMarkerProps): JSX.Element {
  const hasHeading = headingDegrees !== null;
  return (
    <BitmapMarker
      testID="own-marker"
      aria-label="Your position"
      position={position}
      width={BITMAP_SIZE}
      height={BITMAP_SIZE}
      rotation={headingDegrees ?? 0}
      zIndex={Z_INDEXES.ownMarker}
      appearanceKey={[color, hasHeading].join()}
    >
      <View style={[styles.circle, styles.backdrop]} />
      {hasHeading ? (
        <View testID="heading-arrow" style={styles.arrow}>
          <Icon name="navigate" size={40} color={colors.surface} />
          <View style={styles.arrowFill}>
            <Icon name="navigate" size={25} color={color} />
          </View>
        </View>
      ) : (
        <View style={[styles.circle, styles.disc, { backgroundColor: color }]}>
          <View style={[styles.circle, styles.center]} />
        </View>
      )}
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  // The glyph points north-east.
  arrow: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-45deg' }] },
  arrowFill: { position: 'absolute', transform: [{ translateX: 1.6 }, { translateY: -1.6 }] },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  // Distinguishes the marker from a dense group of teammates in the same color.
  backdrop: { position: 'absolute', width: OWN_SYMBOL_SIZE, backgroundColor: colors.navyPanel },
  disc: { width: 30, borderWidth: 4, borderColor: colors.surface },
  center: { width: 6, backgroundColor: colors.surface },
});
