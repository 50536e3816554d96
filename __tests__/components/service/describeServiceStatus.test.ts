import {
  describeRemaining,
  describeServiceNeed,
} from '@/components/service/describeServiceStatus';
import type { ConsumableStatus } from '@/types/api';

import {
  buildConsumable,
  buildNeed,
  buildTrap,
  buildTrapType,
} from '../../support/records';

const NOW = new Date('2027-01-10T09:00:00Z');
const trapType = buildTrapType([
  { kind: 'bait', intervalDays: 30 },
  { kind: 'battery', activationCapacity: 50 },
  { kind: 'gas', activationCapacity: 24 },
]);

it.each<[string, ConsumableStatus]>([
  ['4 days overdue', buildConsumable('bait', { dueAt: '2027-01-06T12:00Z' })],
  ['Due today', buildConsumable('bait', { dueAt: '2027-01-10T20:00Z' })],
  ['1 day left', buildConsumable('bait', { dueAt: '2027-01-11T01:00Z' })],
  [
    'Empty, 24 strikes used',
    buildConsumable('gas', { remainingActivations: 0 }),
  ],
  [
    '3 of 24 strikes left, about 5 days',
    buildConsumable('gas', {
      remainingActivations: 3,
      estimatedEmptyAt: '2027-01-15T09:00Z',
    }),
  ],
])('describes a consumable need as "%s"', (expected, consumable) => {
  const trap = buildTrap('T-01', { consumables: [consumable] });

  expect(
    describeServiceNeed(buildNeed(consumable.kind), trap, trapType, NOW)
  ).toBe(expected);
});

it('lists the measure with the least remaining first', () => {
  const trap = buildTrap('T-01', {
    batteryPct: 80,
    consumables: [buildConsumable('battery', { remainingActivations: 5 })],
  });

  expect(describeRemaining('battery', trap, trapType, NOW)).toEqual([
    '5 of 50 strikes left',
    '80% left',
  ]);
});
