import type { DraftTrap, VisitDraft } from '@/services/outbox/visitDraftFormat';
import type { ServiceActionKind, Trap } from '@/types/api';
import {
  countActions,
  getDueActions,
  SERVICE_ACTIONS,
} from '@/utils/service/serviceActions';

/** A trap that the visit form lists. */
export interface TrapOption {
  id: string;
  label: string;
  /** Undefined when the trap has left the customer since it was selected. */
  trap?: Trap;
  typeName?: string;
  siteName?: string;
  offeredActions: readonly ServiceActionKind[];
}

export interface ActionCoverage {
  action: ServiceActionKind;
  /** The selected traps that have the action. */
  appliedCount: number;
  /** The selected traps that have it or can have it. */
  eligibleCount: number;
}

export function createVisitDraft(
  fields: Pick<VisitDraft, 'clientId' | 'customerId' | 'at'> &
    Partial<VisitDraft>
): VisitDraft {
  return {
    note: '',
    sharedActions: [],
    sharedDetails: {},
    traps: {},
    ...fields,
  };
}

export function hasContent({ note, traps }: VisitDraft): boolean {
  return (
    note.trim() !== '' || Object.values(traps).some(trap => trap.isSelected)
  );
}

export function isTrapSelected(draft: VisitDraft, trapId: string): boolean {
  return draft.traps[trapId]?.isSelected ?? false;
}

/** Returns the union, in display order. */
export function addActions(
  actions: readonly ServiceActionKind[],
  addedActions: readonly ServiceActionKind[]
): ServiceActionKind[] {
  return SERVICE_ACTIONS.filter(
    action => actions.includes(action) || addedActions.includes(action)
  );
}

export function setAction(
  actions: readonly ServiceActionKind[],
  action: ServiceActionKind,
  isApplied: boolean
): ServiceActionKind[] {
  return isApplied
    ? addActions(actions, [action])
    : actions.filter(item => item !== action);
}

export function getSharedActions(
  sharedActions: readonly ServiceActionKind[],
  option: TrapOption
): ServiceActionKind[] {
  return sharedActions.filter(action => option.offeredActions.includes(action));
}

export function updateTraps(
  draft: VisitDraft,
  options: readonly TrapOption[],
  getChanges: (trap: DraftTrap, option: TrapOption) => Partial<DraftTrap>
): VisitDraft {
  const traps = { ...draft.traps };
  for (const option of options) {
    const trap = traps[option.id] ?? {
      label: option.label,
      isSelected: false,
      actions: [],
      details: {},
      note: '',
    };
    traps[option.id] = { ...trap, ...getChanges(trap, option) };
  }
  return { ...draft, traps };
}

export function setTrapsSelected(
  draft: VisitDraft,
  options: readonly TrapOption[],
  isSelected: boolean
): VisitDraft {
  return updateTraps(
    draft,
    options.filter(({ id }) => isTrapSelected(draft, id) !== isSelected),
    (trap, option) => ({
      isSelected,
      actions: addActions(
        trap.actions,
        isSelected ? getSharedActions(draft.sharedActions, option) : []
      ),
    })
  );
}

function getOptionDueActions({ trap }: TrapOption): ServiceActionKind[] {
  return trap?.serviceNeeds.length ? getDueActions(trap) : [];
}

export function isOptionDue(option: TrapOption): boolean {
  return getOptionDueActions(option).length > 0;
}

/** Selects the traps that have work due, and gives each its own due actions. */
export function selectDueTraps(
  draft: VisitDraft,
  options: readonly TrapOption[]
): VisitDraft {
  const dueOptions = options.filter(isOptionDue);
  return updateTraps(
    setTrapsSelected(draft, dueOptions, true),
    dueOptions,
    (trap, option) => ({
      actions: addActions(trap.actions, getOptionDueActions(option)),
    })
  );
}

/** Adds the action to every selected trap that offers it, or removes it from every trap. */
export function setSharedAction(
  draft: VisitDraft,
  options: readonly TrapOption[],
  action: ServiceActionKind,
  isApplied: boolean
): VisitDraft {
  const affectedOptions = options.filter(({ id, offeredActions }) =>
    isApplied
      ? isTrapSelected(draft, id) && offeredActions.includes(action)
      : id in draft.traps
  );
  return {
    ...updateTraps(draft, affectedOptions, trap => ({
      actions: setAction(trap.actions, action, isApplied),
    })),
    sharedActions: setAction(draft.sharedActions, action, isApplied),
  };
}

/** Lists the actions that at least one of `selectedOptions` has or can have. */
export function getActionCoverage(
  traps: VisitDraft['traps'],
  selectedOptions: readonly TrapOption[]
): ActionCoverage[] {
  const getActions = ({ id }: TrapOption) => traps[id]?.actions ?? [];
  const appliedCounts = countActions(selectedOptions.map(getActions));
  const eligibleCounts = countActions(
    selectedOptions.map(option =>
      addActions(option.offeredActions, getActions(option))
    )
  );
  return SERVICE_ACTIONS.map(action => ({
    action,
    appliedCount: appliedCounts[action],
    eligibleCount: eligibleCounts[action],
  })).filter(({ eligibleCount }) => eligibleCount > 0);
}

/** The traps marked as emptied that were activated after the visit time, and so stay full. */
export function findReactivatedTraps(
  { at, traps }: Pick<VisitDraft, 'at' | 'traps'>,
  selectedOptions: readonly TrapOption[]
): TrapOption[] {
  return selectedOptions.filter(
    ({ id, trap }) =>
      traps[id]?.actions.includes('emptied') &&
      trap?.lastActivationReceivedAt &&
      Date.parse(trap.lastActivationReceivedAt) > Date.parse(at)
  );
}
