/** The overlay's opacity, shown in percent. */

import Slider from '@react-native-community/slider';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, touchTarget } from '../../styles';
import { AppText } from '../common';
import { LabelledRow } from './LabelledRow';

export interface OpacityRowProps {
  /** From 0 to 1. */
  opacity: number;
  onChange: (opacity: number) => void;
}

export function OpacityRow({ opacity, onChange }: OpacityRowProps): JSX.Element {
  const percent = Math.round(opacity * 100);
  return (
    <LabelledRow label="Opacity">
      <Slider
        accessibilityLabel="Opacity"
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        value={percent}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onValueChange={(newPercent) => onChange(newPercent / 100)}
      />
      <AppText variant="coordinates" align="right" style={styles.value}>
        {percent}%
      </AppText>
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: touchTarget.standard, marginHorizontal: spacing.xs },
  value: { minWidth: 42 },
});
