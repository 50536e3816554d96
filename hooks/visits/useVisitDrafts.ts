import { useStore } from 'zustand';

import type { VisitDraft } from '@/services/outbox/visitDraftFormat';
import { visitDraftsStore } from '@/stores/visitDraftsStore';

/** Drafts are loaded before the first screen renders. */
export function useVisitDrafts(): readonly VisitDraft[] {
  return useStore(visitDraftsStore, state => state.values);
}
