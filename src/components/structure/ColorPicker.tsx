/** The force colors as radio buttons; those of other forces are disabled. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORCE_COLORS, type ForceColor } from '../../core/operation';
import { colors, radius, touchTarget } from '../../styles';
import { Icon, Section, Touchable } from '../common';

export interface ColorPickerProps {
  selectedColor: string;
  unavailableColors: readonly string[];
  onSelect: (color: ForceColor) => void;
}

export function ColorPicker({
  selectedColor,
  unavailableColors,
  onSelect,
}: ColorPickerProps): JSX.Element {
  return (
    <Section label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.options}>
        {FORCE_COLORS.map((color) => {
          const isSelected = color.hex === selectedColor;
          const isUnavailable = unavailableColors.includes(color.hex);
          return (
            <Touchable
              key={color.hex}
              role="radio"
              aria-label={isUnavailable ? `${color.label}, used by another force` : color.label}
              aria-checked={isSelected}
              disabled={isUnavailable}
              style={[styles.option, isSelected && { borderColor: color.hex }]}
              onPress={() => onSelect(color)}
            >
              <View style={[styles.swatch, { backgroundColor: color.hex }]}>
                {isSelected && <Icon name="checkmark" color={colors.textOnDark} />}
                {isUnavailable && <Icon name="close" color={colors.textOnDark} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: touchTarget.standard,
    height: touchTarget.standard,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
