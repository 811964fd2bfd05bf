/** A search input for a navy background, with a button that clears it. */

import type { JSX, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radius, spacing, touchTarget } from '../../styles';
import { Icon, IconButton } from '../common';

export interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): JSX.Element {
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color={colors.textSecondaryOnDark} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondaryOnDark}
        selectionColor={colors.logoArrow}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.textSecondaryOnDark}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.standard,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colors.textOnDark,
  },
});
