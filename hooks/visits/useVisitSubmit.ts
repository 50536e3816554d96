import { useState } from 'react';

import type { DialogOptions } from '@/components/modals';
import { describeReactivation } from '@/components/visits/visitWording';
import { useDialog } from '@/contexts/DialogContext';
import { useConnection } from '@/hooks/data/useConnection';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { enqueueVisit } from '@/stores/outboxStore';
import { updatePreferences } from '@/stores/preferencesStore';
import { discardVisitDraft } from '@/stores/visitDraftsStore';
import type { CreateVisitRequest } from '@/types/api';
import { describeError } from '@/utils/describeError';
import { findReactivatedTraps, hasContent } from '@/utils/visits/visitDraft';
import { createVisitRequest } from '@/utils/visits/visitRequest';
import {
  getFirstError,
  validateVisitDraft,
} from '@/utils/visits/visitValidation';

import { useDraftAutosave } from './useDraftAutosave';
import type { VisitDraftState } from './useVisitDraft';

const LEAVE_DRAFT_DIALOG: DialogOptions = {
  title: 'This visit is not saved yet',
  message: 'It stays on this phone as a draft until you come back and save it.',
  icon: 'create-outline',
  confirmLabel: 'Leave as draft',
  cancelLabel: 'Keep editing',
};

const DISCARD_DRAFT_DIALOG: DialogOptions = {
  title: 'Discard this draft?',
  message: 'The traps, work and notes that you entered will be lost.',
  icon: 'trash-outline',
  tone: 'danger',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

function rememberBait({ traps }: CreateVisitRequest): void {
  const trap = traps.find(item => item.baitProduct || item.baitAmountGrams);
  if (!trap) return;
  void updatePreferences({
    lastBaitProduct: trap.baitProduct ?? undefined,
    lastBaitAmountGrams: trap.baitAmountGrams ?? undefined,
  });
}

/** The ways out of the visit form: save to the outbox, discard, or leave a draft. */
export function useVisitSubmit(
  { draft, selectedOptions, isChanged, rejectedVisit }: VisitDraftState,
  onDiscarded: () => void
) {
  const showDialog = useDialog();
  const { isOnline } = useConnection();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [storageError, setStorageError] = useState<string | null>(null);

  // A rejected visit gets no draft: the draft would outlive a retry of the
  // original, and the server would then ignore it as a repeated clientId.
  const autosave = useDraftAutosave(draft, isChanged && !rejectedVisit);
  const isDraftKept = !rejectedVisit && !autosave.hasFailed;
  const { closeAfterSave } = useFormExit(
    isChanged && hasContent(draft),
    isDraftKept ? LEAVE_DRAFT_DIALOG : undefined
  );

  async function confirmReactivatedTraps(): Promise<boolean> {
    const options = findReactivatedTraps(draft, selectedOptions);
    if (options.length === 0) return true;
    return showDialog({
      ...describeReactivation(options, draft.at, new Date()),
      icon: 'flash-outline',
      tone: 'warning',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  async function saveVisit(): Promise<void> {
    setIsSubmitted(true);
    setStorageError(null);
    if (getFirstError(validateVisitDraft(draft, new Date()))) return;
    if (!(await confirmReactivatedTraps())) return;

    const request = createVisitRequest(draft);
    setIsSaving(true);
    try {
      await autosave.finishDraft(() => enqueueVisit(request));
    } catch (error) {
      setStorageError(describeError(error));
      setIsSaving(false);
      return;
    }
    rememberBait(request);
    closeAfterSave(
      isOnline
        ? 'Visit saved'
        : 'Visit saved. It is sent when you are back online.'
    );
  }

  async function discardDraft(): Promise<void> {
    if (!(await showDialog(DISCARD_DRAFT_DIALOG))) return;
    await autosave
      .finishDraft(() => discardVisitDraft(draft.clientId))
      .then(onDiscarded, error => setStorageError(describeError(error)));
  }

  return {
    saveVisit,
    discardDraft,
    isSubmitted,
    isSaving,
    storageError,
    hasAutosaveFailed: autosave.hasFailed,
  };
}
