/** A labelled native picker: a dropdown on Android, and on iOS a row that expands to the wheel. */

import { Picker } from '@react-native-picker/picker';
import { useState, type JSX } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors, fonts, radius, spacing } from '../../styles';
import { AppText, Icon, Section, Touchable } from '../common';

export interface PickerOption {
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
      <View style={styles.box}>
        {isCollapsible && (
          <Touchable
            aria-label={`${label}, ${selectedLabel}`}
            aria-expanded={isExpanded}
            style={styles.summary}
            onPress={handleToggle}
          >
            <AppText style={styles.value}>{selectedLabel}</AppText>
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
            style={!isCollapsible && [styles.value, styles.dropdown]}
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
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  summary: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
  value: { flexShrink: 1, fontFamily: fonts.medium, fontSize: 17, color: colors.text },
  dropdown: {
    minHeight: 50,
    marginRight: spacing.sm,
    paddingLeft: 10,
    borderWidth: 0,
    backgroundColor: colors.surface,
  },
  wheelItem: { fontFamily: fonts.medium, fontSize: 20, color: colors.text },
});
