/** Edits a force's name and color. */

import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  changeForceColor,
  createForceSchema,
  FORCE_NAME_LENGTH,
  type ForceColor,
  type ForceDetails,
} from '../../core/operation';
import { FormField, FormSheet } from '../form';
import { ColorPicker } from './ColorPicker';

export interface ForceSheetProps {
  force: ForceDetails;
  otherForces: readonly ForceDetails[];
  onSubmit: (details: ForceDetails) => void;
  onCancel: () => void;
}

export function ForceSheet({
  force,
  otherForces,
  onSubmit,
  onCancel,
}: ForceSheetProps): JSX.Element {
  const { control, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createForceSchema(otherForces.map(({ name }) => name))),
    defaultValues: { name: force.name, color: force.color },
  });
  const selectedColor = useWatch({ control, name: 'color' });
  const submitForm = (): void => void handleSubmit((details) => onSubmit(details))();

  function handleSelectColor(color: ForceColor): void {
    const details = changeForceColor(getValues(), color);
    setValue('color', details.color);
    setValue('name', details.name, { shouldValidate: true });
  }

  return (
    <FormSheet title="Edit force" onSubmit={submitForm} onCancel={onCancel}>
      <FormField
        control={control}
        name="name"
        label="Force name"
        counterLimit={FORCE_NAME_LENGTH.max}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ColorPicker
        selectedColor={selectedColor}
        unavailableColors={otherForces.map(({ color }) => color)}
        onSelect={handleSelectColor}
      />
    </FormSheet>
  );
}
