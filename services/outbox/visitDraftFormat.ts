import { z } from 'zod';

import { visitRequestSchema } from '@/services/outbox/outboxFormat';
import type { StoredFormat } from '@/services/storage/durableStorage';

const visitDraftSchema = visitRequestSchema;

export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const visitDraftFormat: StoredFormat<VisitDraft> = {
  schema: visitDraftSchema,
  migrations: [],
};
