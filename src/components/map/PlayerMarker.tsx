/** Another player: a circle for a teammate, a diamond for a member of another force. */

import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateLabelWidth, LABEL_HEIGHT, SYMBOL_SIZE } from '../../core/markers';
import { colors, radius } from '../../styles';
import { BitmapMarker } from './BitmapMarker';
import { MarkerLabel } from './MarkerLabel';
import { Z_INDEXES } from './zIndexes';

export interface PlayerMarkerProps {
  callsign: string;
  lat: number;
  lng: number;
  color: string;
  shape: 'circle' | 'diamond';
}

// React Compiler does not memoize the items of a list; `memo` keeps unmoved players from rendering.
export const PlayerMarker = memo(function PlayerMarker({
  callsign,
  lat,
  lng,
  color,
  shape,
}: PlayerMarkerProps): JSX.Element {
  return (
    <BitmapMarker
      testID="player-marker"
      aria-label={callsign}
      position={{ lat, lng }}
      width={Math.max(SYMBOL_SIZE, estimateLabelWidth(callsign))}
      height={SYMBOL_SIZE + LABEL_HEIGHT}
      anchorY={SYMBOL_SIZE / 2}
      zIndex={Z_INDEXES.playerMarker}
      appearanceKey={[callsign, color, shape].join()}
    >
      <View style={styles.symbolFrame}>
        <View
          testID={`player-${shape}`}
          style={[styles.symbol, styles[shape], { backgroundColor: color }]}
        />
      </View>
      <MarkerLabel text={callsign} color={color} />
    </BitmapMarker>
  );
});

const styles = StyleSheet.create({
  symbolFrame: { height: SYMBOL_SIZE, justifyContent: 'center' },
  symbol: { borderWidth: 2, borderColor: colors.surface },
  circle: { width: 18, height: 18, borderRadius: radius.round },
  diamond: { width: 16, height: 16, borderRadius: 2, transform: [{ rotate: '45deg' }] },
});
