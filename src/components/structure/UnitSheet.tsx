/** Edits a unit's name and its optional password. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';

import {
  createUnitSchema,
  PASSWORD_LENGTH,
  UNIT_NAME_LENGTH,
  type UnitDraft,
} from '../../core/operation';
import { ActionButton, Notice } from '../common';
import { FormField, FormSheet } from '../form';

const PASSWORD_HINT = `Lets other forces see this unit. ${PASSWORD_LENGTH.min}–${PASSWORD_LENGTH.max} characters, or empty to stay hidden from them.`;

export type UnitFieldName = 'name' | 'password';

export interface UnitSheetProps {
  unit: UnitDraft;
  otherUnits: readonly UnitDraft[];
  focusedField: UnitFieldName;
  onSubmit: (unit: UnitDraft) => void;
  onCancel: () => void;
}

export function UnitSheet({
  unit,
  otherUnits,
  focusedField,
  onSubmit,
  onCancel,
}: UnitSheetProps): JSX.Element {
  const [savedSalt, setSavedSalt] = useState(unit.savedSalt);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(createUnitSchema(otherUnits.map(({ name }) => name))),
    defaultValues: { name: unit.name, password: unit.password ?? '' },
  });
  const submitForm = (): void =>
    void handleSubmit((changes) => onSubmit({ ...changes, savedSalt }))();

  function handleRemovePassword(): void {
    setSavedSalt(null);
    setValue('password', '', { shouldValidate: true });
  }

  return (
    <FormSheet
      title="Edit unit"
      onSubmit={submitForm}
      onCancel={onCancel}
      onShow={() => setFocus(focusedField)}
    >
      <FormField
        control={control}
        name="name"
        label="Unit name"
        counterLimit={UNIT_NAME_LENGTH.max}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Unit password"
        hint={unit.savedSalt ? undefined : PASSWORD_HINT}
        placeholder={savedSalt ? 'Unchanged' : 'Optional'}
        isPassword
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {Boolean(unit.savedSalt) && (
        <Notice
          icon="eye-off-outline"
          tone="warning"
          message="Changing or removing the password hides this unit from everyone who unlocked it."
        />
      )}
      {Boolean(savedSalt) && (
        <ActionButton
          label="Remove password"
          variant="dangerOutline"
          onPress={handleRemovePassword}
        />
      )}
    </FormSheet>
  );
}
