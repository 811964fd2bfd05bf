/** Darkens the map's top edge, so that the white status bar is legible over sand or snow. */

import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, spacing } from '../../styles';

export function StatusBarScrim(): JSX.Element {
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.scrim, { height: insets.top + spacing.xl }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.navy} stopOpacity={0.8} />
            <Stop offset={1} stopColor={colors.navy} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none', position: 'absolute', top: 0, left: 0, right: 0 },
});
