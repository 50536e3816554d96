import { z } from 'zod';

import { createOptionalIntegerSchema } from './fieldSchemas';
import { formatCount, joinParts } from './formatText';

const MIN_TIMEOUT_MINUTES = 15;
const MAX_TIMEOUT_MINUTES = 1440;

export const signalTimeoutSchema = createOptionalIntegerSchema(
  MIN_TIMEOUT_MINUTES,
  MAX_TIMEOUT_MINUTES
).pipe(z.number('Enter a number of minutes.'));

/** "45 min", "1 hour", "1 hour 30 min". */
export function formatTimeout(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return joinParts(
    [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && `${minutes} min`],
    ' '
  );
}
