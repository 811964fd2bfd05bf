/** One value of the overlay's placement: a numeric field between two nudge buttons. */

import type { JSX } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { PlacementField } from '../../core/overlay';
import { fonts, spacing, touchTarget } from '../../styles';
import { FieldError, TextField } from '../common';
import { LabelledRow } from './LabelledRow';
import { NudgeButton } from './NudgeButton';

const TEXTS_BY_FIELD = {
  centerLat: {
    label: 'Latitude',
    shortLabel: 'Lat',
    unit: undefined,
    decrease: 'Move 1 m south',
    increase: 'Move 1 m north',
  },
  centerLng: {
    label: 'Longitude',
    shortLabel: 'Long',
    unit: undefined,
    decrease: 'Move 1 m west',
    increase: 'Move 1 m east',
  },
  widthMeters: {
    label: 'Width',
    shortLabel: 'Width',
    unit: 'm',
    decrease: 'Make 1 m narrower',
    increase: 'Make 1 m wider',
  },
  rotationDeg: {
    label: 'Rotation',
    shortLabel: 'Angle',
    unit: '°',
    decrease: 'Turn anticlockwise',
    increase: 'Turn clockwise',
  },
};

export interface PlacementRowProps {
  field: PlacementField;
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  onNudge: (stepCount: number) => void;
}

export function PlacementRow({
  field,
  text,
  error,
  onChangeText,
  onBlur,
  onNudge,
}: PlacementRowProps): JSX.Element {
  const { label, shortLabel, unit, decrease, increase } = TEXTS_BY_FIELD[field];
  // The numeric keypads of iOS have no minus sign and no Return key.
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <>
      <LabelledRow label={label} shortLabel={shortLabel}>
        <NudgeButton icon="remove" label={decrease} onNudge={() => onNudge(-1)} />
        <View style={styles.field}>
          <TextField
            label={label}
            isLabelHidden
            isInvalid={error !== undefined}
            value={text}
            counter={unit}
            keyboardType={keyboardType}
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
            style={styles.input}
            onChangeText={onChangeText}
            onBlur={() => onBlur()}
          />
        </View>
        <NudgeButton icon="add" label={increase} onNudge={() => onNudge(1)} />
      </LabelledRow>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    minHeight: touchTarget.standard - 2,
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.mono,
    fontSize: 16,
    textAlign: 'center',
  },
});
