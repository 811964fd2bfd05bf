/** The rule for each typed value. Parsing normalizes the text; messages are shown to the user. */

import { z } from 'zod';

import { CALLSIGN_LENGTH, PASSWORD_LENGTH, type LengthRange } from './limits';
import { countCodePoints, normalizeName, normalizePassword } from './text';

const CALLSIGN_CHARACTERS = /\p{L}\p{M}*|\p{Nd}|[ -]/gu;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;

function createTextSchema(
  normalize: (text: string) => string,
  { min, max }: LengthRange,
  emptyMessage: string
): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => text !== '', emptyMessage)
    .refine((text) => countCodePoints(text) >= min, `Use at least ${min} characters.`)
    .refine((text) => countCodePoints(text) <= max, `Use at most ${max} characters.`);
}

/** Builds the rule for free text that other players read, such as an operation or unit name. */
export function createNameSchema(length: LengthRange, emptyMessage: string): z.ZodString {
  return createTextSchema(normalizeName, length, emptyMessage).refine(
    (name) => VISIBLE_CHARACTER.test(name),
    emptyMessage
  );
}

export const callsignSchema = z
  .string()
  .superRefine((text, context) => {
    const [invalidCharacter] = normalizeName(text).replace(CALLSIGN_CHARACTERS, '');
    if (invalidCharacter !== undefined) {
      const subject = VISIBLE_CHARACTER.test(invalidCharacter)
        ? `“${invalidCharacter}”`
        : 'An emoji or hidden character';
      context.addIssue(`${subject} isn't allowed. Use letters, digits, space or hyphen.`);
    }
  })
  .pipe(createTextSchema(normalizeName, CALLSIGN_LENGTH, 'Enter a callsign.'));

export const passwordSchema = createTextSchema(
  normalizePassword,
  PASSWORD_LENGTH,
  'Enter a password.'
);

/** Parses a blank field to null. */
export const optionalPasswordSchema = z
  .string()
  .transform((text) => normalizePassword(text) || null)
  .pipe(passwordSchema.nullable());
