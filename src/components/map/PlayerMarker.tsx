/** Another player: a circle for a teammate, a diamond for a member of another force. */

import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYMBOL_FRAME_SIZE, SYMBOL_SIZE, type LabelSide } from '../../core/markers';
import { colors, radius } from '../../styles';
import { LabelledMarker } from './LabelledMarker';

export interface PlayerMarkerProps {
  callsign: string;
  lat: number;
  lng: number;
  color: string;
  shape: 'circle' | 'diamond';
  labelSide: LabelSide | undefined;
  zIndex: number;
}

// React Compiler does not memoize the items of a list; `memo` keeps unmoved players from rendering.
export const PlayerMarker = memo(function PlayerMarker({
  callsign,
  lat,
  lng,
  color,
  shape,
  labelSide,
  zIndex,
}: PlayerMarkerProps): JSX.Element {
  return (
    <LabelledMarker
      testID="player-marker"
      aria-label={callsign}
      position={{ lat, lng }}
      zIndex={zIndex}
      symbolSize={SYMBOL_FRAME_SIZE}
      label={callsign}
      labelColor={color}
      labelSide={labelSide}
      appearanceKey={shape}
    >
      <View
        testID={`player-${shape}`}
        style={[styles.symbol, styles[shape], { backgroundColor: color }]}
      />
    </LabelledMarker>
  );
});

const styles = StyleSheet.create({
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, borderWidth: 2, borderColor: colors.surface },
  circle: { borderRadius: radius.round },
  diamond: { borderRadius: 2, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
});
