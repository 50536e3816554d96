import { createHash } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { ServiceActionKind } from '@/types/api';

import { DEMO_CUSTOMERS, type DemoCustomer, type DemoTrap } from './company';
import {
  buildConfirmation,
  buildEvents,
  buildVisit,
  type Actor,
  type Step,
  type TrapService,
} from './steps';
import { DEMO_TRAP_TYPES } from './trapTypes';

export const HISTORY_DAY_COUNT = 112;
const RECENT_DAY_COUNT = 2;
const VISIT_INTERVAL_DAYS = 28;

/** Traps at an infestation, whose rate replaces their type's. */
const ACTIVATION_RATES: Record<string, number> = {
  'G-02': 0.3,
  'G-04': 0.38,
  'R-01': 0.12,
  'T-01': 0.06,
};

/** Traps whose canister the latest visits skipped, so that it runs low. */
const DAYS_SINCE_GAS_CHANGE: Record<string, number> = {
  'G-02': 100,
  'G-04': 50,
};

const VISIT_NOTES = [
  'Routine inspection. No new signs of activity.',
  'Gap under the rear door sealed with wire mesh and a brush strip.',
  'Spillage along the back wall. Asked the site to clear it daily.',
  'Fresh droppings near the waste area. Will check again next visit.',
  'Housekeeping is much better than last month.',
  'Vegetation against the outer wall needs cutting back.',
];

/** A number in [0, 1) that depends only on `keys`, so the demo is repeatable. */
function getSeededFraction(...keys: (string | number)[]): number {
  return (
    createHash('sha256').update(keys.join()).digest().readUInt32BE() / 2 ** 32
  );
}

export const getDayTime = (now: Date, daysAgo: number, hour: number) =>
  addMinutes(startOfDay(subDays(now, daysAgo)), Math.round(hour * 60));

const listDaysAgo = () =>
  Array.from(
    { length: HISTORY_DAY_COUNT - RECENT_DAY_COUNT },
    (_, index) => RECENT_DAY_COUNT + index
  );

const chooseActor = (fraction: number): Actor =>
  fraction < 0.5 ? 'owner' : 'technician';

function buildEmptying(trap: DemoTrap, isFalseTrigger: boolean): TrapService {
  const usesGas = trap.type === DEMO_TRAP_TYPES.singleCatch;
  return {
    trap,
    actions: usesGas ? ['emptied', 'gas_changed'] : ['emptied'],
    catchCount: isFalseTrigger ? 0 : 1,
    species: isFalseTrigger ? null : trap.type.species,
  };
}

/** A night's activation, its confirmation, and the call-out that empties it. */
function buildActivationSteps(
  now: Date,
  trap: DemoTrap,
  daysAgo: number
): Step[] {
  const fraction = getSeededFraction('time', trap.label, daysAgo);
  const actor = chooseActor(getSeededFraction('actor', daysAgo));
  const steps = [
    buildEvents(getDayTime(now, daysAgo, 5 * fraction), 'activation', [trap]),
    ...buildConfirmation(getDayTime(now, daysAgo, 7 + fraction), actor, trap),
  ];
  if (!trap.type.species) return steps;
  const callOut = buildVisit(
    getDayTime(now, daysAgo, 9 + 3 * fraction),
    actor,
    {
      customerName: trap.customerName,
      services: [buildEmptying(trap, fraction > 0.9)],
    }
  );
  return [...steps, callOut];
}

function buildTrapHistory(now: Date, trap: DemoTrap): Step[] {
  const rate = ACTIVATION_RATES[trap.label] ?? trap.type.activationRate;
  return listDaysAgo()
    .filter(
      daysAgo => getSeededFraction('activation', trap.label, daysAgo) < rate
    )
    .flatMap(daysAgo => buildActivationSteps(now, trap, daysAgo));
}

function buildRoutineService(trap: DemoTrap, daysAgo: number): TrapService {
  const { type, label } = trap;
  const fraction = getSeededFraction('service', label, daysAgo);
  const actions: ServiceActionKind[] = ['inspection'];
  if (type.bait) actions.push('bait_changed');
  if (type.isConnected && fraction > 0.95) actions.push('battery_changed');
  if (
    type === DEMO_TRAP_TYPES.selfResetting &&
    daysAgo >= (DAYS_SINCE_GAS_CHANGE[label] ?? 60)
  ) {
    actions.push('gas_changed');
  }
  const activityFinding = type.bait ? 'bait_consumed' : 'activity';
  return {
    trap,
    actions,
    finding: fraction < 0.1 ? activityFinding : 'no_activity',
    note: fraction < 0.03 ? 'Gnaw marks on the housing.' : null,
    baitProduct: type.bait?.product,
    baitAmountGrams: type.bait?.amountGrams,
  };
}

function buildRoutineVisits(
  now: Date,
  { details, daysSinceVisit, traps }: DemoCustomer
): Step[] {
  return listDaysAgo()
    .filter(daysAgo => daysAgo % VISIT_INTERVAL_DAYS === daysSinceVisit)
    .map(daysAgo => {
      const fraction = getSeededFraction('visit', details.name, daysAgo);
      return buildVisit(
        getDayTime(now, daysAgo, 13 + 3 * fraction),
        chooseActor(fraction),
        {
          customerName: details.name,
          services: traps.map(trap => buildRoutineService(trap, daysAgo)),
          note: VISIT_NOTES[Math.floor(fraction * VISIT_NOTES.length)],
        }
      );
    });
}

/** Handled catches and routine visits, up to two days before `now`. */
export function buildHistorySteps(now: Date): Step[] {
  return DEMO_CUSTOMERS.flatMap(customer => [
    ...buildRoutineVisits(now, customer),
    ...customer.traps.flatMap(trap => buildTrapHistory(now, trap)),
  ]);
}
