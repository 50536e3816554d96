import {
  createVisitDraft,
  findReactivatedTraps,
  getActionCoverage,
  selectDueTraps,
  setSharedAction,
  setTrapsSelected,
  updateTraps,
} from '@/utils/visits/visitDraft';

import { buildNeed, buildTrapOption } from '../../support/records';

const snapTrap = buildTrapOption('T-01', ['bait', 'battery']);
const gasTrap = buildTrapOption('G-01', ['gas']);
const options = [snapTrap, gasTrap];
const emptyDraft = createVisitDraft({
  clientId: 'client',
  customerId: 'customer',
  at: '2027-01-10T09:00:00Z',
});
const selectedDraft = setTrapsSelected(emptyDraft, options, true);

describe('shared actions', () => {
  it('applies a consumable action only to traps whose type has it', () => {
    const draft = setSharedAction(selectedDraft, options, 'gas_changed', true);

    expect(draft.traps['G-01']?.actions).toEqual(['gas_changed']);
    expect(draft.traps['T-01']?.actions).toEqual([]);
  });

  it('counts the selected traps that an action can cover', () => {
    expect(getActionCoverage(selectedDraft.traps, options)).toContainEqual({
      action: 'gas_changed',
      appliedCount: 0,
      eligibleCount: 1,
    });
  });

  it('gives the shared actions to a trap that is selected later', () => {
    const draft = setSharedAction(emptyDraft, options, 'inspection', true);

    const { traps } = setTrapsSelected(draft, [snapTrap], true);

    expect(traps['T-01']?.actions).toEqual(['inspection']);
  });

  it('removes an action from deselected traps too', () => {
    let draft = setSharedAction(selectedDraft, options, 'emptied', true);
    draft = setTrapsSelected(draft, [snapTrap], false);
    draft = setSharedAction(draft, options, 'emptied', false);

    const { traps } = setTrapsSelected(draft, [snapTrap], true);

    expect(traps['T-01']?.actions).toEqual([]);
  });
});

describe('selection', () => {
  it('keeps the note of a trap that is deselected and selected again', () => {
    let draft = updateTraps(selectedDraft, [snapTrap], () => ({
      note: 'Lid cracked',
    }));
    draft = setTrapsSelected(draft, [snapTrap], false);

    const { traps } = setTrapsSelected(draft, [snapTrap], true);

    expect(traps['T-01']?.note).toBe('Lid cracked');
  });

  it('keeps the adjusted actions of a selected trap on select all', () => {
    let draft = setSharedAction(selectedDraft, options, 'emptied', true);
    draft = updateTraps(draft, [snapTrap], () => ({ actions: [] }));

    const { traps } = setTrapsSelected(draft, options, true);

    expect(traps['T-01']?.actions).toEqual([]);
  });

  it('selects each due trap with its own due actions', () => {
    const { traps } = selectDueTraps(emptyDraft, [
      buildTrapOption('A', ['bait'], {
        serviceNeeds: [buildNeed('emptying'), buildNeed('bait')],
      }),
      buildTrapOption('B', [], { serviceNeeds: [buildNeed('no_signal')] }),
      buildTrapOption('C', ['bait']),
    ]);

    expect(traps).toEqual({
      A: expect.objectContaining({ actions: ['bait_changed', 'emptied'] }),
      B: expect.objectContaining({ actions: ['inspection'] }),
    });
  });

  it('does not select a trap whose only need is a detection problem', () => {
    const option = buildTrapOption('A', [], {
      serviceNeeds: [buildNeed('detection')],
    });

    expect(selectDueTraps(emptyDraft, [option]).traps).toEqual({});
  });
});

describe('findReactivatedTraps', () => {
  it.each([
    ['emptied', '2027-01-10T09:00:01Z', 1],
    ['emptied', '2027-01-10T09:00:00Z', 0],
    ['inspection', '2027-01-10T09:00:01Z', 0],
  ] as const)(
    'with action %s and an activation at %s finds %i',
    (action, lastActivationReceivedAt, expectedCount) => {
      const option = buildTrapOption('A', [], { lastActivationReceivedAt });
      const draft = updateTraps(emptyDraft, [option], () => ({
        isSelected: true,
        actions: [action],
      }));

      expect(findReactivatedTraps(draft, [option])).toHaveLength(expectedCount);
    }
  );
});
