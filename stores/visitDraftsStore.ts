import {
  visitDraftFormat,
  type VisitDraft,
} from '@/services/outbox/visitDraftFormat';

import { createDurableStore } from './createDurableStore';

export const visitDraftsStore = createDurableStore<VisitDraft>({
  name: 'drafts',
  format: visitDraftFormat,
  getId: draft => draft.clientId,
});

export function saveVisitDraft(draft: VisitDraft): Promise<void> {
  return visitDraftsStore.saveValues(() => [draft]);
}

export function discardVisitDraft(clientId: string): Promise<void> {
  return visitDraftsStore.removeValue(clientId);
}
