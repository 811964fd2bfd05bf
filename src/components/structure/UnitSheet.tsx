/** Edits a unit's name and its optional password. */

import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import {
  createUnitSchema,
  PASSWORD_LENGTH,
  UNIT_NAME_LENGTH,
  type UnitDraft,
} from '../../core/operation';
import { FormField, FormSheet } from '../form';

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
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createUnitSchema(otherUnits.map(({ name }) => name))),
    defaultValues: { name: unit.name, password: unit.password ?? '' },
  });
  const submitForm = (): void => void handleSubmit((changes) => onSubmit(changes))();

  return (
    <FormSheet title="Edit unit" onSubmit={submitForm} onCancel={onCancel}>
      <FormField
        control={control}
        name="name"
        label="Unit name"
        counterLimit={UNIT_NAME_LENGTH.max}
        autoFocus={focusedField === 'name'}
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
        hint={`Lets other forces see this unit. ${PASSWORD_LENGTH.min}–${PASSWORD_LENGTH.max} characters, or empty to stay hidden from them.`}
        placeholder="Optional"
        isPassword
        autoFocus={focusedField === 'password'}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
