/** Whole-form rules for creating and joining an operation, including those that span several fields. */

import { z } from 'zod';

import { createNameSchema, optionalPasswordSchema, passwordSchema } from './fieldSchemas';
import { FORCE_NAME_LENGTH, OPERATION_NAME_LENGTH, UNIT_NAME_LENGTH } from './limits';
import type { ForceDetails, UnitDraft } from './structure';
import { includesName, normalizePassword } from './text';

const COMMON_DETAILS = {
  name: createNameSchema(OPERATION_NAME_LENGTH, 'Enter an operation name.'),
  gameDay: z.iso.date().nullable(),
};

export const operationDetailsSchema = z
  .object({
    ...COMMON_DETAILS,
    password: passwordSchema,
    repeatedPassword: z.string().overwrite(normalizePassword).min(1, 'Repeat the password.'),
  })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    error: "The passwords don't match.",
  });

export type OperationDetails = z.output<typeof operationDetailsSchema>;

export const editedDetailsSchema = z.object({
  ...COMMON_DETAILS,
  newPassword: optionalPasswordSchema,
});

export type EditedDetailsInput = z.input<typeof editedDetailsSchema>;
export type EditedDetails = z.output<typeof editedDetailsSchema>;

/** Checks no length: an entered password of any other length is simply a wrong one. */
export const passwordEntrySchema = z.object({
  password: z.string().overwrite(normalizePassword).min(1, 'Enter the password.'),
});

export function createForceSchema(
  otherForceNames: readonly string[]
): z.ZodType<ForceDetails, ForceDetails> {
  return z.object({
    name: createNameSchema(FORCE_NAME_LENGTH, 'Enter a force name.').refine(
      (name) => !includesName(otherForceNames, name),
      'Another force has this name.'
    ),
    color: z.string(),
  });
}

export interface UnitFormValues {
  name: string;
  password: string;
}

export function createUnitSchema(
  otherUnitNames: readonly string[]
): z.ZodType<UnitDraft, UnitFormValues> {
  return z.object({
    name: createNameSchema(UNIT_NAME_LENGTH, 'Enter a unit name.').refine(
      (name) => !includesName(otherUnitNames, name),
      'Another unit in this force has this name.'
    ),
    password: optionalPasswordSchema,
  });
}
