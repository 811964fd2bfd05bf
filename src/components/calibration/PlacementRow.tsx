/** One value of the overlay's placement: a numeric field between two nudge buttons. */

import type { JSX, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import type { PlacementField } from '../../core/overlay';
import { fonts, spacing, touchTarget } from '../../styles';
import { FieldError, TextField } from '../common';
import { LabelledRow } from './LabelledRow';
import { NudgeButton } from './NudgeButton';

interface RowTexts {
  label: string;
  /** Shown in place of `label`, which screen readers still get. */
  shortLabel?: string;
  unit?: string;
  decrease: string;
  increase: string;
}

const TEXTS_BY_FIELD: Record<PlacementField, RowTexts> = {
  centerLat: {
    label: 'Latitude',
    shortLabel: 'Lat',
    decrease: 'Move 1 m south',
    increase: 'Move 1 m north',
  },
  centerLng: {
    label: 'Longitude',
    shortLabel: 'Long',
    decrease: 'Move 1 m west',
    increase: 'Move 1 m east',
  },
  widthMeters: {
    label: 'Width',
    unit: 'm',
    decrease: 'Make 1 m narrower',
    increase: 'Make 1 m wider',
  },
  rotationDeg: {
    label: 'Angle',
    unit: 'deg',
    decrease: 'Turn anticlockwise',
    increase: 'Turn clockwise',
  },
};

export interface PlacementRowProps {
  ref?: Ref<TextInput>;
  field: PlacementField;
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  onNudge: (stepCount: number) => void;
  /** Called on Return. Without it, Return closes the keyboard. */
  onNext?: () => void;
}

export function PlacementRow({
  ref,
  field,
  text,
  error,
  onChangeText,
  onBlur,
  onNudge,
  onNext,
}: PlacementRowProps): JSX.Element {
  const { label, shortLabel = label, unit, decrease, increase } = TEXTS_BY_FIELD[field];
  // The numeric keypads of iOS have no minus sign and no Return key.
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <>
      <LabelledRow label={shortLabel}>
        <NudgeButton icon="remove" label={decrease} onNudge={() => onNudge(-1)} />
        <View style={styles.field}>
          <TextField
            ref={ref}
            label={label}
            isLabelHidden
            isInvalid={error !== undefined}
            value={text}
            counter={unit}
            keyboardType={keyboardType}
            maxFontSizeMultiplier={1.2}
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            style={styles.input}
            onChangeText={onChangeText}
            onBlur={() => onBlur()}
            onSubmitEditing={() => onNext?.()}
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
