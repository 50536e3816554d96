import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import {
  usePendingTrapIds,
  useUnsentVisits,
} from '@/hooks/outbox/useUnsentVisits';
import { usePreferences } from '@/hooks/settings/usePreferences';
import type { VisitDraft } from '@/services/outbox/visitDraftFormat';
import type { Visit } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';
import { SERVICE_ACTIONS } from '@/utils/service/serviceActions';
import {
  createVisitDraft,
  selectDueTraps,
  setTrapsSelected,
  type TrapOption,
} from '@/utils/visits/visitDraft';
import { createDraftFromRequest } from '@/utils/visits/visitRequest';

import { useTrapOptions } from './useTrapOptions';
import { useVisitDrafts } from './useVisitDrafts';

export type VisitFormParams = RootStackParamList['VisitForm'];
export type DraftUpdater = (update: (draft: VisitDraft) => VisitDraft) => void;

/** The server accepts work on a trap that was deleted or moved in the meantime. */
function addDepartedTraps(
  options: TrapOption[],
  traps: VisitDraft['traps']
): TrapOption[] {
  const listedIds = new Set(options.map(option => option.id));
  const departedOptions = Object.entries(traps)
    .filter(([id]) => !listedIds.has(id))
    .map(([id, { label }]) => ({ id, label, offeredActions: SERVICE_ACTIONS }));
  return departedOptions.length > 0
    ? [...options, ...departedOptions]
    : options;
}

function copyVisit(visit: Visit): VisitDraft {
  return createDraftFromRequest(
    { ...visit, clientId: randomUUID() },
    Object.fromEntries(visit.traps.map(trap => [trap.trapId, trap.trapLabel]))
  );
}

/** The visit form's state. It starts from a rejected visit, a stored draft, a voided visit or nothing. */
export function useVisitDraft(params: VisitFormParams) {
  const { customerId, trapIds = [], selectDue, rejectedClientId } = params;
  const customerOptions = useTrapOptions(customerId);
  const storedDrafts = useVisitDrafts();
  const unsentVisits = useUnsentVisits({ customerId });
  const pendingTrapIds = usePendingTrapIds();
  const { preferences } = usePreferences();

  function createNewDraft(): VisitDraft {
    if (params.voidedVisit) return copyVisit(params.voidedVisit);
    const draft = createVisitDraft({
      clientId: randomUUID(),
      customerId,
      at: new Date().toISOString(),
      sharedDetails: {
        baitProduct: preferences.lastBaitProduct,
        baitAmountGrams: preferences.lastBaitAmountGrams?.toString(),
      },
    });
    return selectDue
      ? selectDueTraps(
          draft,
          customerOptions.filter(({ id }) => !pendingTrapIds.has(id))
        )
      : draft;
  }

  const [initialState] = useState(() => {
    const rejectedVisit = unsentVisits.find(
      ({ id }) => id === rejectedClientId
    );
    if (rejectedVisit) {
      const { request, trapLabels } = rejectedVisit;
      return {
        draft: createDraftFromRequest(request, trapLabels),
        rejectedVisit,
        isRestored: false,
      };
    }
    const storedDraft = storedDrafts.find(
      draft => draft.customerId === customerId
    );
    return {
      draft: setTrapsSelected(
        storedDraft ?? createNewDraft(),
        customerOptions.filter(({ id }) => trapIds.includes(id)),
        true
      ),
      isRestored: storedDraft !== undefined,
    };
  });
  const [draft, setDraft] = useState(initialState.draft);
  const updateDraft: DraftUpdater = setDraft;

  const { traps } = draft;
  const options = useMemo(
    () => addDepartedTraps(customerOptions, traps),
    [customerOptions, traps]
  );
  const selectedOptions = useMemo(
    () => options.filter(({ id }) => traps[id]?.isSelected),
    [options, traps]
  );

  return {
    draft,
    updateDraft,
    options,
    selectedOptions,
    pendingTrapIds,
    isChanged: draft !== initialState.draft,
    isRestored: initialState.isRestored,
    rejectedVisit: initialState.rejectedVisit,
  };
}

export type VisitDraftState = ReturnType<typeof useVisitDraft>;
