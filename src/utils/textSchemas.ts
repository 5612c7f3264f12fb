import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../config/limits';
import { getLengthError } from './text';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: ({ input }) => getLengthError(String(input), maxLength) });
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
