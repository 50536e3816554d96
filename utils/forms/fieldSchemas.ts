import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/config/limits';
import { describeFieldError } from '@/utils/describeError';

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

function createRangeSchema(min: number, max: number) {
  const message = describeFieldError({
    code: 'out_of_range',
    message: '',
    min,
    max,
  });
  return z.number().min(min, message).max(max, message).nullable();
}

/** Parses a typed whole number, with or without thousands separators. Blank input becomes null. */
export function createOptionalIntegerSchema(min: number, max: number) {
  return z
    .string()
    .trim()
    .regex(/^(-?\d+|\d{1,3}([ ,]\d{3})+)?$/, 'Enter a whole number.')
    .transform(text => (text === '' ? null : Number(text.replace(/[ ,]/g, ''))))
    .pipe(createRangeSchema(min, max));
}

/**
 * Parses a number with a decimal point or comma. Three decimals are refused,
 * because "1,000" could mean 1 or 1000. Blank input becomes null.
 */
export function createOptionalDecimalSchema(min: number, max: number) {
  return z
    .string()
    .transform(text => text.replace(/\s/g, '').replace(',', '.'))
    .pipe(
      z
        .string()
        .regex(
          /^(-?(\d+\.?|\d*\.\d{1,2}))?$/,
          'Enter a number like 1000 or 12.5.'
        )
    )
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(createRangeSchema(min, max));
}

export const reasonSchema = createRequiredTextSchema(
  'Enter a reason for the log.'
);
