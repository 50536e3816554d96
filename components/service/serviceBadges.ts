import type { BadgeProps } from '@/components/ui';
import type { ServiceNeed, Trap } from '@/types/api';

import {
  consumableAppearance,
  getServiceNeedTone,
  serviceNeedAppearance,
} from './serviceAppearance';

export const PENDING_VISIT_BADGE: BadgeProps = {
  label: 'Visit waiting',
  tone: 'warning',
  icon: 'time-outline',
};

function getBadgeLabel({ kind, status }: ServiceNeed, trap: Trap): string {
  const statusText = status === 'due' ? 'due' : 'due soon';
  if (kind === 'battery' && trap.batteryLow) return 'Battery low';
  switch (kind) {
    case 'bait':
    case 'battery':
    case 'gas':
      return `${consumableAppearance[kind].shortLabel} ${statusText}`;
    case 'inspection':
      return `Inspection ${statusText}`;
    default:
      return serviceNeedAppearance[kind].label;
  }
}

export function getServiceBadge(need: ServiceNeed, trap: Trap): BadgeProps {
  return { label: getBadgeLabel(need, trap), tone: getServiceNeedTone(need) };
}

/**
 * The badges that go beside a trap's state, most urgent first. They include
 * "No signal" only when `state` does not already say so.
 */
export function getServiceBadges(trap: Trap): BadgeProps[] {
  return trap.serviceNeeds
    .filter(({ kind }) => kind !== 'no_signal' || trap.state !== 'no_signal')
    .map(need => getServiceBadge(need, trap));
}
