import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { VisitDraft } from '@/services/outbox/visitDraftFormat';
import { discardVisitDraft, saveVisitDraft } from '@/stores/visitDraftsStore';
import { hasContent } from '@/utils/visits/visitDraft';

const AUTOSAVE_DELAY_MS = 400;

/** Writes `draft` shortly after each change, and at once when the form or the app closes. */
export function useDraftAutosave(draft: VisitDraft, isEnabled: boolean) {
  const [hasFailed, setHasFailed] = useState(false);
  const unwrittenDraft = useRef<VisitDraft | null>(null);
  const isStopped = useRef(false);

  const flushDraft = useCallback(() => {
    const nextDraft = unwrittenDraft.current;
    unwrittenDraft.current = null;
    if (!nextDraft || isStopped.current) return;
    const write = hasContent(nextDraft)
      ? saveVisitDraft(nextDraft)
      : discardVisitDraft(nextDraft.clientId);
    write.then(
      () => setHasFailed(false),
      () => setHasFailed(true)
    );
  }, []);

  useEffect(() => {
    if (!isEnabled) return undefined;
    unwrittenDraft.current = draft;
    const timer = setTimeout(flushDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, isEnabled, flushDraft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [flushDraft]);

  /** Runs a task that removes the stored draft. Autosave resumes only if it rejects. */
  async function finishDraft(task: () => Promise<void>): Promise<void> {
    isStopped.current = true;
    try {
      await task();
    } catch (error) {
      isStopped.current = false;
      unwrittenDraft.current = draft;
      flushDraft();
      throw error;
    }
  }

  return { hasFailed, finishDraft };
}
