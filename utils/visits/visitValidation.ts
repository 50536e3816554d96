import { MAX_CLOCK_DRIFT_MS, MAX_VISIT_TRAP_COUNT } from '@/config/limits';
import type { VisitOutboxItem } from '@/services/outbox/outboxFormat';
import type {
  DraftDetails,
  DraftTrap,
  VisitDraft,
} from '@/services/outbox/visitDraftFormat';
import type { ServiceActionKind } from '@/types/api';
import { formatNameList, formatNumber } from '@/utils/formatText';

import { hasContent } from './visitDraft';
import {
  detailsSchema,
  getSelectedTraps,
  noteSchema,
  pickDetails,
} from './visitRequest';

export type DetailErrors = Partial<Record<keyof DraftDetails, string>>;
export type TrapErrors = DetailErrors & { note?: string };

export interface VisitErrors {
  /** The visit is empty, which is the fault of no single field. */
  content?: string;
  traps?: string;
  actions?: string;
  details?: string;
  note?: string;
  at?: string;
}

export function getFirstError(errors: object): string | undefined {
  return Object.values(errors).find(Boolean);
}

export function validateNote(note: string): string | undefined {
  return noteSchema.safeParse(note).error?.issues[0]?.message;
}

export function validateVisitTime(at: string, now: Date): string | undefined {
  return Date.parse(at) > now.getTime() + MAX_CLOCK_DRIFT_MS
    ? 'The visit time cannot be in the future.'
    : undefined;
}

/** Checks only the fields of `actions`: the others are hidden and are not sent. */
export function validateDetails(
  details: DraftDetails,
  actions: readonly ServiceActionKind[]
): DetailErrors {
  const { error } = detailsSchema.safeParse(pickDetails(details, actions));
  return Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? []
  );
}

export function validateTrap({
  details,
  actions,
  note,
}: DraftTrap): TrapErrors {
  return { ...validateDetails(details, actions), note: validateNote(note) };
}

function validateSelection(traps: DraftTrap[]): string | undefined {
  if (traps.length > MAX_VISIT_TRAP_COUNT) {
    return `Select at most ${formatNumber(MAX_VISIT_TRAP_COUNT)} traps, and register the rest in a second visit.`;
  }
  const invalidLabels = traps
    .filter(trap => getFirstError(validateTrap(trap)))
    .map(trap => trap.label);
  return invalidLabels.length > 0
    ? `Correct the details of ${formatNameList(invalidLabels)}.`
    : undefined;
}

function validateActions(traps: DraftTrap[]): string | undefined {
  const labels = traps
    .filter(trap => trap.actions.length === 0 && trap.note.trim() === '')
    .map(trap => trap.label);
  if (labels.length === 0) return undefined;
  return labels.length === traps.length
    ? 'Tick the work that you did.'
    : `No work is ticked for ${formatNameList(labels)}.`;
}

export function validateVisitDraft(draft: VisitDraft, now: Date): VisitErrors {
  const traps = getSelectedTraps(draft).map(([, trap]) => trap);
  const actions = [...new Set(traps.flatMap(trap => trap.actions))];
  return {
    content: hasContent(draft)
      ? undefined
      : 'Select a trap or write a note first.',
    traps: validateSelection(traps),
    actions: validateActions(traps),
    details: getFirstError(validateDetails(draft.sharedDetails, actions)),
    note: validateNote(draft.note),
    at: validateVisitTime(draft.at, now),
  };
}

/** The server's errors for a rejected visit. The time and the note lose theirs once changed. */
export function getRejectionErrors(
  { request, fieldErrors }: VisitOutboxItem,
  draft: VisitDraft
) {
  const errorsByTrapId: Record<string, string> = {};
  for (const [path, message] of Object.entries(fieldErrors ?? {})) {
    const [, index] = /^traps\[(\d+)\]/.exec(path) ?? [];
    const trap = request.traps[Number(index)];
    if (trap) errorsByTrapId[trap.trapId] = message;
  }
  return {
    errorsByTrapId,
    at: draft.at === request.at ? fieldErrors?.at : undefined,
    note: draft.note === (request.note ?? '') ? fieldErrors?.note : undefined,
  };
}
