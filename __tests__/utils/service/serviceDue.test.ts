import type { ServiceNeed } from '@/types/api';
import {
  createServiceDueRows,
  describeSupplies,
  groupDueTraps,
} from '@/utils/service/serviceDue';

import { buildNeed, buildTrap } from '../../support/records';

function buildDueTrap(
  label: string,
  need: ServiceNeed,
  customerId = 'customer'
) {
  return buildTrap(label, { customerId, serviceNeeds: [need] });
}

describe('groupDueTraps', () => {
  it('orders traps by status, then kind, then time', () => {
    const groups = groupDueTraps([
      buildDueTrap('A', buildNeed('gas', { status: 'due_soon' })),
      buildDueTrap('B', buildNeed('bait', { at: '2027-01-09T00:00:00Z' })),
      buildDueTrap('C', buildNeed('bait', { at: '2027-01-02T00:00:00Z' })),
      buildDueTrap('D', buildNeed('emptying')),
    ]);

    const labels = groups.get('customer')?.map(({ trap }) => trap.label);
    expect(labels).toEqual(['D', 'C', 'B', 'A']);
  });

  it('orders customers by their most urgent trap', () => {
    const groups = groupDueTraps([
      buildDueTrap('A', buildNeed('bait'), 'bakery'),
      buildDueTrap('B', buildNeed('bait'), 'bakery'),
      buildDueTrap('C', buildNeed('emptying'), 'hotel'),
    ]);

    expect([...groups.keys()]).toEqual(['hotel', 'bakery']);
  });
});

describe('describeSupplies', () => {
  it('counts every consumable need of every trap', () => {
    const traps = [
      buildTrap('A', { serviceNeeds: [buildNeed('bait'), buildNeed('gas')] }),
      buildDueTrap('B', buildNeed('gas', { status: 'due_soon' })),
      buildDueTrap('C', buildNeed('emptying')),
    ];

    expect(describeSupplies(traps)).toBe('2 gas canisters, 1 bait');
  });
});

describe('createServiceDueRows', () => {
  it.each([
    ['collapses routine needs', 'bait', [], 4],
    ['lists every trap of an expanded customer', 'bait', ['customer'], 9],
    ['never hides a trap that needs emptying', 'emptying', [], 9],
  ] as const)('%s', (_, kind, expandedCustomerIds, expectedCount) => {
    const traps = [...'ABCDEFGHI'].map(label =>
      buildDueTrap(label, buildNeed(kind))
    );

    const rows = createServiceDueRows(traps, expandedCustomerIds);

    expect(rows.filter(row => row.type === 'trap')).toHaveLength(expectedCount);
  });
});
