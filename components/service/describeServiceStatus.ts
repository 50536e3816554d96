import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type {
  ConsumableKind,
  ConsumableStatus,
  ServiceNeed,
  Trap,
  TrapType,
} from '@/types/api';
import { formatCount, formatNumber, joinParts } from '@/utils/formatText';
import { formatDate, formatTimeAgo } from '@/utils/formatTime';

interface Measure {
  text: string;
  remainingFraction: number;
}

function describeDueDate(dueAt: string, now: Date): string {
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount === 0) return 'Due today';
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `${days} left` : `${days} overdue`;
}

function describeActivations(remainingCount: number, capacity: number): string {
  const total = formatCount(capacity, 'strike');
  return remainingCount > 0
    ? `${formatNumber(remainingCount)} of ${total} left`
    : `Empty, ${total} used`;
}

/** One text per measure of the consumable, the one with the least remaining first. */
export function describeRemaining(
  kind: ConsumableKind,
  trap: Trap,
  trapType: TrapType | undefined,
  now: Date
): string[] {
  const consumable = trap.consumables.find(item => item.kind === kind);
  const rule = trapType?.consumables.find(item => item.kind === kind);
  const measures: Measure[] = [];

  if (kind === 'battery' && trap.batteryPct !== null) {
    measures.push({
      text: `${trap.batteryPct}% left`,
      remainingFraction: trap.batteryPct / 100,
    });
  }
  if (consumable?.remainingActivations != null && rule?.activationCapacity) {
    const remainingCount = consumable.remainingActivations;
    measures.push({
      text: describeActivations(remainingCount, rule.activationCapacity),
      remainingFraction: remainingCount / rule.activationCapacity,
    });
  }
  if (consumable?.dueAt && rule?.intervalDays) {
    measures.push({
      text: describeDueDate(consumable.dueAt, now),
      remainingFraction:
        differenceInCalendarDays(consumable.dueAt, now) / rule.intervalDays,
    });
  }
  return measures
    .sort((left, right) => left.remainingFraction - right.remainingFraction)
    .map(measure => measure.text);
}

/** "about 5 days", at the trap's recent rate of activations. */
export function describeEstimate(
  consumable: ConsumableStatus | undefined,
  now: Date
): string | null {
  if (!consumable?.estimatedEmptyAt || !consumable.remainingActivations) {
    return null;
  }
  const dayCount = differenceInCalendarDays(consumable.estimatedEmptyAt, now);
  return `about ${formatCount(Math.max(dayCount, 1), 'day')}`;
}

export function describeLastChange(
  { changedAt, changedByName }: ConsumableStatus,
  now: Date
): string {
  if (!changedAt) return 'Not changed yet';
  return joinParts(
    [`Changed ${formatDate(changedAt, now)}`, changedByName],
    ' by '
  );
}

export function describeServiceNeed(
  { kind, at }: ServiceNeed,
  trap: Trap,
  trapType: TrapType | undefined,
  now: Date
): string | null {
  switch (kind) {
    case 'emptying':
      return at && `Activated ${formatTimeAgo(at, now)}`;
    case 'no_signal':
      return trap.lastSeenAt
        ? `Last heard ${formatTimeAgo(trap.lastSeenAt, now)}`
        : 'Has never reported';
    case 'detection':
      return 'Its activations cannot be detected';
    case 'inspection':
      return at && describeDueDate(at, now);
    default: {
      const consumable = trap.consumables.find(item => item.kind === kind);
      const [remaining] = describeRemaining(kind, trap, trapType, now);
      const hasEstimate = consumable?.dueAt === null && kind !== 'battery';
      return joinParts(
        [remaining, hasEstimate && describeEstimate(consumable, now)],
        ', '
      );
    }
  }
}
