import type { DraftTrap, VisitDraft } from '@/services/outbox/visitDraftFormat';
import { createVisitDraft } from '@/utils/visits/visitDraft';
import {
  createDraftFromRequest,
  createVisitRequest,
} from '@/utils/visits/visitRequest';
import {
  getFirstError,
  validateVisitDraft,
} from '@/utils/visits/visitValidation';

const NOW = new Date('2027-01-10T09:00:00Z');

/** The traps are labelled T-1, T-2 and so on. */
function buildDraft(
  traps: Partial<DraftTrap>[],
  fields: Partial<VisitDraft> = {}
): VisitDraft {
  const entries = traps.map((trap, index): [string, DraftTrap] => {
    const label = `T-${index + 1}`;
    const defaults = { label, isSelected: true, details: {}, note: '' };
    return [label, { ...defaults, actions: ['bait_changed'], ...trap }];
  });
  return createVisitDraft({
    clientId: 'client',
    customerId: 'customer',
    at: NOW.toISOString(),
    traps: Object.fromEntries(entries),
    ...fields,
  });
}

describe('createVisitRequest', () => {
  it('omits deselected traps', () => {
    const { traps } = createVisitRequest(
      buildDraft([{ isSelected: false }, {}])
    );

    expect(traps.map(trap => trap.trapId)).toEqual(['T-2']);
  });

  it('prefers the details of a trap to the shared ones, field by field', () => {
    const draft = buildDraft([{ details: { baitAmountGrams: '40' } }], {
      sharedDetails: { baitProduct: 'Wax block', baitAmountGrams: '20' },
    });

    expect(createVisitRequest(draft).traps[0]).toMatchObject({
      baitProduct: 'Wax block',
      baitAmountGrams: 40,
    });
  });

  it('omits details whose action the trap does not have', () => {
    const draft = buildDraft([{ details: { catchCount: '2' } }], {
      sharedDetails: { finding: 'damaged' },
    });

    expect(createVisitRequest(draft).traps).toEqual([
      { trapId: 'T-1', actions: ['bait_changed'], note: null },
    ]);
  });

  it('omits the shared species from a false trigger', () => {
    const draft = buildDraft(
      [{ actions: ['emptied'], details: { catchCount: '0' } }],
      { sharedDetails: { catchCount: '1', species: 'Brown rat' } }
    );

    expect(createVisitRequest(draft).traps).toEqual([
      { trapId: 'T-1', actions: ['emptied'], note: null, catchCount: 0 },
    ]);
  });

  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 20 g ', 20],
    ['20G', 20],
    ['1 000', 1000],
    ['.5', 0.5],
  ])('parses the bait amount "%s" as %d', (baitAmountGrams, expected) => {
    const draft = buildDraft([{ details: { baitAmountGrams } }]);

    expect(createVisitRequest(draft).traps[0]?.baitAmountGrams).toBe(expected);
  });

  it('reproduces a request from the draft that edits it', () => {
    const request = createVisitRequest(
      buildDraft(
        [
          { actions: ['inspection'], details: { finding: 'missing' } },
          { note: 'Lid cracked', details: { baitAmountGrams: '12,5' } },
        ],
        { note: 'Gap sealed' }
      )
    );
    const draft = createDraftFromRequest(request, { 'T-1': 'A', 'T-2': 'B' });

    expect(createVisitRequest(draft)).toEqual(request);
  });

  it('restores a value that all traps have as the shared value', () => {
    const request = createVisitRequest(
      buildDraft([{}, {}], { sharedDetails: { baitAmountGrams: '200' } })
    );
    const draft = createDraftFromRequest(request, {});

    const { traps } = createVisitRequest({
      ...draft,
      sharedDetails: { baitAmountGrams: '20' },
    });

    expect(traps.map(trap => trap.baitAmountGrams)).toEqual([20, 20]);
  });
});

describe('validateVisitDraft', () => {
  it.each([
    ['only a note', buildDraft([], { note: 'Nobody on site' })],
    ['a trap with only a note', buildDraft([{ actions: [], note: 'Moved' }])],
    ['2,000 emoji', buildDraft([], { note: '🐀'.repeat(2000) })],
    ['5 minutes of drift', buildDraft([{}], { at: '2027-01-10T09:05:00Z' })],
    [
      'an invalid detail of an unticked action',
      buildDraft([{ details: { catchCount: '-1' } }]),
    ],
  ])('accepts %s', (_, draft) => {
    expect(getFirstError(validateVisitDraft(draft, NOW))).toBeUndefined();
  });

  it.each([
    ['content', 'Select a trap or write a note', buildDraft([], { note: ' ' })],
    [
      'traps',
      'Correct the details of T-2.',
      buildDraft([{}, { details: { baitAmountGrams: '-5' } }]),
    ],
    ['traps', 'Select at most 1,000 traps', buildDraft(Array(1001).fill({}))],
    [
      'actions',
      'No work is ticked for T-2, T-3, T-4 and 2 more.',
      buildDraft([{}, ...Array(5).fill({ actions: [] })]),
    ],
    [
      'details',
      'Enter a number like 1000 or 12.5.',
      buildDraft([{}], { sharedDetails: { baitAmountGrams: '1,000' } }),
    ],
    [
      'note',
      'Use at most 2,000 characters.',
      buildDraft([], { note: 'x'.repeat(2001) }),
    ],
    [
      'at',
      'The visit time cannot be in the future.',
      buildDraft([{}], { at: '2027-01-10T09:05:01Z' }),
    ],
  ] as const)('reports at %s: %s', (field, message, draft) => {
    expect(validateVisitDraft(draft, NOW)[field]).toContain(message);
  });
});
