/** The rule for a message from the commander or a marshal to everyone. */

import { z } from 'zod';

import { createNameSchema } from '../operation';

export const ANNOUNCEMENT_LENGTH = { min: 1, max: 140 };

export const announcementSchema = z.object({
  message: createNameSchema(ANNOUNCEMENT_LENGTH, 'Type a message or choose one above.'),
});
