import { z } from 'zod';

import type { StoredFormat } from '@/services/storage/durableStorage';
import { FINDINGS, SERVICE_ACTIONS } from '@/utils/service/serviceActions';

const actionsSchema = z.array(z.enum(SERVICE_ACTIONS));

// Numbers are kept as typed, so that a draft can hold input that is not valid yet.
const detailsSchema = z.object({
  finding: z.enum(FINDINGS).optional(),
  catchCount: z.string().optional(),
  species: z.string().optional(),
  baitProduct: z.string().optional(),
  baitAmountGrams: z.string().optional(),
});

const draftTrapSchema = z.object({
  /** Names the trap after it has been deleted or moved to another customer. */
  label: z.string(),
  /** A deselected trap keeps its input, so that a stray tap loses nothing. */
  isSelected: z.boolean(),
  actions: actionsSchema,
  /** A blank field takes its value from `sharedDetails`. */
  details: detailsSchema,
  note: z.string(),
});

const visitDraftSchema = z.object({
  clientId: z.string(),
  customerId: z.string(),
  at: z.string(),
  note: z.string(),
  /** The actions that a trap gets when it is selected. */
  sharedActions: actionsSchema,
  sharedDetails: detailsSchema,
  /** Keyed by trap ID. */
  traps: z.record(z.string(), draftTrapSchema),
});

export type DraftDetails = z.infer<typeof detailsSchema>;
export type DraftTrap = z.infer<typeof draftTrapSchema>;
export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const visitDraftFormat: StoredFormat<VisitDraft> = {
  schema: visitDraftSchema,
  migrations: [],
};
