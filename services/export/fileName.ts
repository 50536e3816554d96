import { joinParts } from '@/utils/formatText';
import type { DayRange } from '@/utils/period';

/** Keeps a name under the limit of 255 bytes, at four bytes per code point. */
const MAX_SUBJECT_LENGTH = 48;

/** "Log_Harbour-Bakery_T-01_2027-01-01_to_2027-01-31", without an extension. */
export function createBaseName(
  documentName: string,
  subjects: (string | undefined)[],
  { from, to }: DayRange
): string {
  const subjectText = joinParts(
    subjects.map(subject => subject?.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-')),
    '_'
  );
  return joinParts(
    [
      documentName,
      [...subjectText].slice(0, MAX_SUBJECT_LENGTH).join(''),
      from === to ? from : `${from}_to_${to}`,
    ],
    '_'
  );
}
