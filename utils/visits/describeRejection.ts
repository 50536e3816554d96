import type { ApiError } from '@/types/errors';
import { describeError, describeFieldError } from '@/utils/describeError';
import { joinParts } from '@/utils/formatText';

export interface Rejection {
  rejectionReason: string | null;
  fieldErrors?: Record<string, string>;
}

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
  return joinParts(
    [trapLabels[Number(trapIndex)], VISIT_FIELD_NAMES[field]],
    ', '
  );
}

/** Words why the server refused a queued item. `trapLabels` is in request order. */
export function describeRejection(
  error: ApiError,
  trapLabels: readonly string[]
): Rejection {
  const entries = Object.entries(error.fieldErrors).map(
    ([path, fieldError]) => [path, describeFieldError(fieldError)] as const
  );
  const lines = entries.map(([path, text]) =>
    joinParts([describeFieldPath(path, trapLabels), text], ': ')
  );
  return {
    rejectionReason: lines.join('\n') || describeError(error),
    fieldErrors: Object.fromEntries(entries),
  };
}
