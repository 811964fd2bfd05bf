/** A symbol with a name tag on one side. The tag ignores the system text size: a bitmap cannot grow. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  estimateLabelWidth,
  LABEL_HEIGHT,
  LABEL_PADDING,
  type LabelSide,
} from '../../core/markers';
import { colors, radius } from '../../styles';
import { AppText } from '../common';
import { BitmapMarker, type BitmapMarkerProps } from './BitmapMarker';

type BitmapFrame = Pick<BitmapMarkerProps, 'width' | 'height' | 'anchor'>;

export interface LabelledMarkerProps extends Omit<BitmapMarkerProps, keyof BitmapFrame> {
  /** The side of the square in which `children` are centered. */
  symbolSize: number;
  label: string;
  labelColor: string;
  /** Undefined hides the label. */
  labelSide: LabelSide | undefined;
}

/** Returns the smallest frame around symbol and label, anchored at the symbol's center. */
function calculateFrame(
  symbolSize: number,
  label: string,
  side: LabelSide | undefined
): BitmapFrame {
  if (side === undefined) return { width: symbolSize, height: symbolSize };
  const labelWidth = estimateLabelWidth(label);
  if (side === 'left' || side === 'right') {
    const width = symbolSize + labelWidth;
    const x = symbolSize / 2 / width;
    return { width, height: symbolSize, anchor: { x: side === 'right' ? x : 1 - x, y: 0.5 } };
  }
  const height = symbolSize + LABEL_HEIGHT;
  const y = symbolSize / 2 / height;
  return {
    width: Math.max(symbolSize, labelWidth),
    height,
    anchor: { x: 0.5, y: side === 'bottom' ? y : 1 - y },
  };
}

export function LabelledMarker({
  symbolSize,
  label,
  labelColor,
  labelSide,
  appearanceKey,
  children,
  ...markerProps
}: LabelledMarkerProps): JSX.Element {
  return (
    <BitmapMarker
      {...markerProps}
      {...calculateFrame(symbolSize, label, labelSide)}
      appearanceKey={[appearanceKey, label, labelColor, labelSide].join()}
    >
      <View style={[StyleSheet.absoluteFill, styles.content, labelSide && styles[labelSide]]}>
        <View style={[styles.symbol, { width: symbolSize, height: symbolSize }]}>{children}</View>
        {labelSide && (
          <View style={[styles.label, { backgroundColor: labelColor }]}>
            <AppText
              variant="captionStrong"
              color={colors.textOnDark}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </View>
        )}
      </View>
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  bottom: { flexDirection: 'column' },
  top: { flexDirection: 'column-reverse' },
  right: { flexDirection: 'row' },
  left: { flexDirection: 'row-reverse' },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: LABEL_PADDING - 1,
    borderWidth: 1,
    borderColor: colors.navy,
    borderRadius: radius.badge,
  },
});
