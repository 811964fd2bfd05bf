/** A colored shape with a label: a player, a shared marker, an SOS or a cluster. */

import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_GAP, type LabelSide } from '../../core/markers';
import { colors, radius } from '../../styles';
import { AppText, Icon, type IconName } from '../common';
import { LabelledMarker } from './LabelledMarker';

/** Only primitive values, which `memo` can compare. */
export interface SymbolMarkerProps {
  testID: string;
  lat: number;
  lng: number;
  zIndex: number;
  shape: 'circle' | 'diamond' | 'square';
  symbolSize: number;
  color: string;
  icon?: IconName;
  /** Shown inside the symbol of a cluster. */
  memberCount?: number;
  labelText: string;
  labelColor: string;
  labelSide?: LabelSide;
  labelGap?: number;
}

// React Compiler does not memoize the items of a list; `memo` keeps unmoved markers from rendering.
export const SymbolMarker = memo(function SymbolMarker({
  testID,
  lat,
  lng,
  zIndex,
  shape,
  symbolSize,
  color,
  icon,
  memberCount,
  labelText,
  labelColor,
  labelSide,
  labelGap = LABEL_GAP,
}: SymbolMarkerProps): JSX.Element {
  return (
    <LabelledMarker
      testID={testID}
      aria-label={labelText}
      position={{ lat, lng }}
      zIndex={zIndex}
      symbolSize={symbolSize + 2 * labelGap}
      label={labelText}
      labelColor={labelColor}
      labelSide={labelSide}
      appearanceKey={[shape, color, icon, memberCount, labelGap].join()}
    >
      <View
        testID={`${shape}-symbol`}
        style={[
          styles.symbol,
          styles[shape],
          { width: symbolSize, height: symbolSize, backgroundColor: color },
        ]}
      />
      {icon && (
        <View>
          <Icon name={icon} size={symbolSize - 10} color={colors.textOnDark} />
        </View>
      )}
      {memberCount !== undefined && (
        <AppText variant="captionStrong" color={colors.textOnDark} allowFontScaling={false}>
          {memberCount}
        </AppText>
      )}
    </LabelledMarker>
  );
});

const styles = StyleSheet.create({
  symbol: { position: 'absolute', borderWidth: 2, borderColor: colors.surface },
  circle: { borderRadius: radius.round },
  diamond: { borderRadius: 2, transform: [{ rotate: '45deg' }, { scale: 0.84 }] },
  square: { borderRadius: 8 },
});
