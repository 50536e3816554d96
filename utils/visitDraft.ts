import type { VisitDraft } from '@/services/outbox/visitDraftFormat';

export function createVisitDraft(
  fields: Pick<VisitDraft, 'clientId' | 'customerId' | 'at'> &
    Partial<VisitDraft>
): VisitDraft {
  return { note: '', traps: [], ...fields };
}
