import { z } from 'zod';

import type { StoredFormat } from '@/services/storage/durableStorage';
import type { CreateVisitRequest } from '@/types/api';
import { FINDINGS, SERVICE_ACTIONS } from '@/utils/service/serviceActions';

const visitTrapSchema = z.object({
  trapId: z.string(),
  actions: z.array(z.enum(SERVICE_ACTIONS)),
  note: z.string().nullish(),
  finding: z.enum(FINDINGS).nullish(),
  catchCount: z.number().nullish(),
  species: z.string().nullish(),
  baitProduct: z.string().nullish(),
  baitAmountGrams: z.number().nullish(),
});

export const visitRequestSchema = z.object({
  clientId: z.string(),
  customerId: z.string(),
  at: z.string(),
  note: z.string().nullish(),
  traps: z.array(visitTrapSchema),
}) satisfies z.ZodType<CreateVisitRequest>;

// Names are copied into the item, so that it stays readable without the cache.
const itemBaseSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  createdAt: z.string(),
  /** Only `pending` items are sent. The user sets an item aside as `deferred`. */
  status: z.enum(['pending', 'rejected', 'deferred']),
  rejectionReason: z.string().nullable(),
  /** Texts for users, by request path. */
  fieldErrors: z.record(z.string(), z.string()).optional(),
  customerName: z.string(),
});

const visitItemSchema = itemBaseSchema.extend({
  kind: z.literal('visit'),
  request: visitRequestSchema,
  trapLabels: z.record(z.string(), z.string()),
});

const confirmationItemSchema = itemBaseSchema.extend({
  kind: z.literal('confirmation'),
  clientId: z.string(),
  trapLabel: z.string(),
});

/** `id` is the visit's clientId. */
export type VisitOutboxItem = z.infer<typeof visitItemSchema>;
/** `id` is the notification's ID, so a notification has at most one item. */
export type ConfirmationOutboxItem = z.infer<typeof confirmationItemSchema>;
export type OutboxItem = VisitOutboxItem | ConfirmationOutboxItem;

export const outboxFormat: StoredFormat<OutboxItem> = {
  schema: z.discriminatedUnion('kind', [
    visitItemSchema,
    confirmationItemSchema,
  ]),
  migrations: [],
};
