import { z } from 'zod';

import {
  MAX_COMPANY_TIMEOUT_MIN,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_SIGNAL_TIMEOUT_MIN,
} from '@/config/limits';
import {
  countCharacters,
  createOptionalIntegerSchema,
  createRequiredTextSchema,
} from '@/utils/forms/fieldSchemas';

export const personNameSchema = createRequiredTextSchema('Enter your name.');

export const companyNameSchema = createRequiredTextSchema(
  'Enter your company’s name.'
);

/** Not trimmed: spaces are part of a password. */
export const newPasswordSchema = z
  .string()
  .refine(
    password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`
  )
  .refine(
    password => countCharacters(password) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`
  );

export const companyTimeoutSchema = createOptionalIntegerSchema(
  MIN_SIGNAL_TIMEOUT_MIN,
  MAX_COMPANY_TIMEOUT_MIN
).pipe(z.number('Enter a number of minutes.'));
