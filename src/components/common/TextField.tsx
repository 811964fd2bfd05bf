/** A labelled input with its hint or error below it. */

import { useState, type JSX, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  /** Shown inside the field, for example "7/16". */
  counter?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = false,
  counter,
  leading,
  trailing,
  multiline,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const hasErrorBorder = isInvalid || error !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <View
        style={[
          styles.box,
          !multiline && styles.row,
          isFocused && styles.focused,
          hasErrorBorder && styles.invalid,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textPlaceholder}
          // In landscape, Android would otherwise replace the screen with its own editor.
          disableFullscreenUI
          multiline={multiline}
          style={[styles.input, multiline ? styles.multilineInput : styles.singleLineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {counter !== undefined && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            align="right"
            style={styles.counter}
          >
            {counter}
          </AppText>
        )}
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  box: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    paddingHorizontal: 14,
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colors.text,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 50 },
  multilineInput: { minHeight: 112, paddingTop: spacing.md, textAlignVertical: 'top' },
  leading: { marginLeft: 14, marginRight: -spacing.xs },
  counter: { paddingRight: 14, paddingVertical: 6 },
});
