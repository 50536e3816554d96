import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/config/limits';

import { describeFieldError } from './describeError';

/** The server counts code points, where `String.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      describeFieldError({ code: 'too_long', message: '', max: maxLength })
    );
}

export function createRequiredTextSchema(
  missingMessage: string,
  maxLength = MAX_TEXT_LENGTH
) {
  return createTextSchema(maxLength).min(1, missingMessage);
}

/** Blank input becomes null. */
export function createOptionalTextSchema(maxLength = MAX_TEXT_LENGTH) {
  return createTextSchema(maxLength).transform(text => text || null);
}

const emailFormat = z.email({
  pattern: z.regexes.unicodeEmail,
  error: 'Enter an address like name@company.com.',
});

export const emailSchema = createRequiredTextSchema('Enter an e-mail address.')
  .toLowerCase()
  .pipe(emailFormat);

export const optionalEmailSchema = createOptionalTextSchema().pipe(
  emailFormat.nullable()
);

/** Parses a typed whole number, with or without thousands separators. Blank input becomes null. */
export function createOptionalIntegerSchema(min: number, max: number) {
  const rangeMessage = describeFieldError({
    code: 'out_of_range',
    message: '',
    min,
    max,
  });
  return z
    .string()
    .trim()
    .regex(/^(-?\d+|\d{1,3}([ ,]\d{3})+)?$/, 'Enter a whole number.')
    .transform(text => (text === '' ? null : Number(text.replace(/[ ,]/g, ''))))
    .pipe(z.number().min(min, rangeMessage).max(max, rangeMessage).nullable());
}
