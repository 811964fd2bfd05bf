/** The callsign input with its counter and rule. Return submits the form. */

import type { JSX } from 'react';

import { CALLSIGN_LENGTH } from '../../core/operation';
import type { CallsignForm } from '../../hooks/useCallsignForm';
import { FormField } from '../form';

export interface CallsignFieldProps {
  form: CallsignForm;
  autoFocus?: boolean;
}

export function CallsignField({ form, autoFocus }: CallsignFieldProps): JSX.Element {
  return (
    <FormField
      control={form.control}
      name="callsign"
      label="Callsign"
      placeholder="For example, Viper-1"
      hint={`Teammates see it on the map. Use ${CALLSIGN_LENGTH.min}–${CALLSIGN_LENGTH.max} letters, digits, spaces or hyphens.`}
      counterLimit={CALLSIGN_LENGTH.max}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
