import type { ApiError } from '@/types/errors';
import { describeError, describeFieldError } from '@/utils/describeError';

const VISIT_FIELD_NAMES: Record<string, string> = {
  at: 'Visit time',
  customerId: 'Customer',
  note: 'Note',
  traps: 'Traps',
  trapId: 'Trap',
  actions: 'Work done',
  finding: 'Finding',
  catchCount: 'Catches',
  species: 'Species',
  baitProduct: 'Bait product',
  baitAmountGrams: 'Bait amount',
};

function describeFieldPath(
  path: string,
  trapLabels: readonly string[]
): string {
  const [, trapIndex, field = path] =
    /^traps\[(\d+)\]\.?(\w*)/.exec(path) ?? [];
  return [trapLabels[Number(trapIndex)], VISIT_FIELD_NAMES[field]]
    .filter(Boolean)
    .join(', ');
}

/** Words why the server refused a queued item. `trapLabels` is in request order. */
export function describeRejection(
  error: ApiError,
  trapLabels: readonly string[]
): string {
  const lines = Object.entries(error.fieldErrors).map(([path, fieldError]) =>
    [describeFieldPath(path, trapLabels), describeFieldError(fieldError)]
      .filter(Boolean)
      .join(': ')
  );
  return lines.length > 0 ? lines.join('\n') : describeError(error);
}
