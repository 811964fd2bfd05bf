/** A labelled native picker: a dropdown on Android, and on iOS a row that expands to the wheel. */

import { Picker } from '@react-native-picker/picker';
import { useState, type JSX } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors, fonts, spacing } from '../../styles';
import { AppText, Icon, Section, Touchable } from '../common';
import { fieldStyles } from './fieldStyles';

interface PickerOption {
  value: string;
  label: string;
}

export interface PickerFieldProps {
  label: string;
  options: readonly PickerOption[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

export function PickerField({
  label,
  options,
  selectedValue,
  onSelect,
}: PickerFieldProps): JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  // The wheel is 216 points tall, so it would push the following fields off a small screen.
  const isCollapsible = Platform.OS === 'ios';
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label;

  function handleToggle(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <Section label={label}>
      <View style={fieldStyles.box}>
        {isCollapsible && (
          <Touchable
            aria-label={`${label}, ${selectedLabel}`}
            aria-expanded={isExpanded}
            style={fieldStyles.button}
            onPress={handleToggle}
          >
            <AppText style={fieldStyles.value}>{selectedLabel}</AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
          </Touchable>
        )}
        {(!isCollapsible || isExpanded) && (
          <Picker
            // The native pickers do not forward `aria-label`.
            accessibilityLabel={label}
            mode="dropdown"
            dropdownIconColor={colors.textSecondary}
            selectedValue={selectedValue}
            style={!isCollapsible && [fieldStyles.value, styles.dropdown]}
            itemStyle={styles.wheelItem}
            onValueChange={(value) => onSelect(value)}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    minHeight: 50,
    marginRight: spacing.sm,
    paddingLeft: 10,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  wheelItem: { fontFamily: fonts.medium, fontSize: 20, color: colors.text },
});
