import { z } from 'zod';

import {
  MAX_BAIT_AMOUNT_GRAMS,
  MAX_CATCH_COUNT,
  MAX_NOTE_LENGTH,
} from '@/config/limits';
import type {
  DraftDetails,
  DraftTrap,
  VisitDraft,
} from '@/services/outbox/visitDraftFormat';
import type {
  CreateVisitRequest,
  ServiceActionKind,
  VisitTrapRequest,
} from '@/types/api';
import {
  createOptionalDecimalSchema,
  createOptionalIntegerSchema,
  createOptionalTextSchema,
} from '@/utils/forms/fieldSchemas';
import { sortNaturally } from '@/utils/naturalOrder';
import { FINDINGS } from '@/utils/service/serviceActions';

import { createVisitDraft } from './visitDraft';

export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const detailsSchema = z
  .object({
    finding: z.enum(FINDINGS),
    catchCount: createOptionalIntegerSchema(0, MAX_CATCH_COUNT),
    species: createOptionalTextSchema(),
    baitProduct: createOptionalTextSchema(),
    baitAmountGrams: z
      .string()
      .transform(text => text.replace(/g\s*$/i, ''))
      .pipe(createOptionalDecimalSchema(0, MAX_BAIT_AMOUNT_GRAMS)),
  })
  .partial();

const DETAIL_ACTIONS: Record<string, ServiceActionKind> = {
  finding: 'inspection',
  catchCount: 'emptied',
  species: 'emptied',
  baitProduct: 'bait_changed',
  baitAmountGrams: 'bait_changed',
} satisfies Record<keyof DraftDetails, ServiceActionKind>;

/** Keeps the fields that are filled in and belong to one of `actions`. */
export function pickDetails(
  details: DraftDetails,
  actions: readonly ServiceActionKind[]
): DraftDetails {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) =>
        value?.trim() &&
        actions.some(action => action === DETAIL_ACTIONS[field])
    )
  );
}

export function getSelectedTraps(draft: VisitDraft): [string, DraftTrap][] {
  return sortNaturally(
    Object.entries(draft.traps).filter(([, trap]) => trap.isSelected),
    ([, trap]) => trap.label
  );
}

function createTrapRequest(
  trapId: string,
  { actions, details, note }: DraftTrap,
  sharedDetails: DraftDetails
): VisitTrapRequest {
  const { species, ...parsedDetails } = detailsSchema.parse({
    ...pickDetails(sharedDetails, actions),
    ...pickDetails(details, actions),
  });
  return {
    trapId,
    actions,
    note: noteSchema.parse(note),
    ...parsedDetails,
    // A false trigger caught nothing, whatever species the other traps share.
    species: parsedDetails.catchCount === 0 ? undefined : species,
  };
}

/** Throws if `validateVisitDraft` finds an error in `draft`. */
export function createVisitRequest(draft: VisitDraft): CreateVisitRequest {
  return {
    clientId: draft.clientId,
    customerId: draft.customerId,
    at: draft.at,
    note: noteSchema.parse(draft.note),
    traps: getSelectedTraps(draft).map(([trapId, trap]) =>
      createTrapRequest(trapId, trap, draft.sharedDetails)
    ),
  };
}

/** The values on which all traps with the field's action agree. */
function findSharedDetails(traps: readonly DraftTrap[]): DraftDetails {
  const entries = Object.entries(DETAIL_ACTIONS).flatMap(([field, action]) => {
    const values = new Set(
      traps
        .filter(trap => trap.actions.includes(action))
        .map(trap => trap.details[field as keyof DraftDetails])
    );
    const [value] = values;
    return values.size === 1 && value !== undefined ? [[field, value]] : [];
  });
  return Object.fromEntries(entries);
}

/** Moves each common value to `sharedDetails`, where one edit corrects every trap. */
function shareCommonDetails(draft: VisitDraft): VisitDraft {
  const sharedDetails = findSharedDetails(Object.values(draft.traps));
  const traps = Object.entries(draft.traps).map(([trapId, trap]) => {
    const ownDetails = Object.entries(trap.details).filter(
      ([field]) => !(field in sharedDetails)
    );
    return [trapId, { ...trap, details: Object.fromEntries(ownDetails) }];
  });
  return { ...draft, sharedDetails, traps: Object.fromEntries(traps) };
}

export function createDraftFromRequest(
  { clientId, customerId, at, note, traps }: CreateVisitRequest,
  trapLabels: Record<string, string>
): VisitDraft {
  const draftTraps = traps.map((trap): [string, DraftTrap] => [
    trap.trapId,
    {
      label: trapLabels[trap.trapId] ?? '',
      isSelected: true,
      actions: trap.actions,
      note: trap.note ?? '',
      details: {
        finding: trap.finding ?? undefined,
        catchCount: trap.catchCount?.toString(),
        species: trap.species ?? undefined,
        baitProduct: trap.baitProduct ?? undefined,
        baitAmountGrams: trap.baitAmountGrams?.toString(),
      },
    },
  ]);
  return shareCommonDetails(
    createVisitDraft({
      clientId,
      customerId,
      at,
      note: note ?? '',
      traps: Object.fromEntries(draftTraps),
    })
  );
}
