/** A password input that can be revealed; it never capitalizes or corrects, also while revealed. */

import { useState, type JSX } from 'react';

import { colors } from '../../styles';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField({ trailing, ...fieldProps }: TextFieldProps): JSX.Element {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isRevealed}
      trailing={
        <>
          {trailing}
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color={colors.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </>
      }
      {...fieldProps}
    />
  );
}
