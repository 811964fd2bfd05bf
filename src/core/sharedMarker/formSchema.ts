/** The rules for a new shared marker. The server enforces the same note length. */

import { z } from 'zod';

import { getNameLength, normalizeName } from '../operation';

export const MAX_NOTE_LENGTH = 40;

export const sharedMarkerFormSchema = z.object({
  kind: z.enum(['enemy', 'objective', 'rally', 'danger']),
  note: z
    .string()
    .refine(
      (note) => getNameLength(note) <= MAX_NOTE_LENGTH,
      `Use at most ${MAX_NOTE_LENGTH} characters.`
    )
    .transform((note) => normalizeName(note) || null),
});

export type SharedMarkerFormValues = z.output<typeof sharedMarkerFormSchema>;
