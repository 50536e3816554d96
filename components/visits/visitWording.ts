import type { IconName } from '@/components/ui';
import type { Finding, ServiceActionKind, VisitTrapRequest } from '@/types/api';
import {
  formatCount,
  formatNameList,
  formatNumber,
  joinParts,
} from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';
import { countActions, SERVICE_ACTIONS } from '@/utils/service/serviceActions';

export const actionLabels: Record<ServiceActionKind, string> = {
  inspection: 'Inspection',
  bait_changed: 'Bait changed',
  battery_changed: 'Battery changed',
  gas_changed: 'Gas canister changed',
  emptied: 'Trap emptied',
};

export const actionIcons: Record<ServiceActionKind, IconName> = {
  inspection: 'search-outline',
  bait_changed: 'nutrition-outline',
  battery_changed: 'battery-half-outline',
  gas_changed: 'speedometer-outline',
  emptied: 'paw-outline',
};

export const findingLabels: Record<Finding, string> = {
  no_activity: 'No activity',
  activity: 'Activity',
  bait_consumed: 'Bait consumed',
  damaged: 'Damaged',
  missing: 'Missing',
  inaccessible: 'Inaccessible',
};

const actionCountNames: Record<ServiceActionKind, [string, string]> = {
  inspection: ['inspected', 'inspected'],
  bait_changed: ['bait', 'baits'],
  battery_changed: ['battery', 'batteries'],
  gas_changed: ['gas canister', 'gas canisters'],
  emptied: ['emptied', 'emptied'],
};

/** "12 inspected, 3 baits, 1 emptied". */
export function describeWork(traps: readonly VisitTrapRequest[]): string {
  const counts = countActions(traps.map(trap => trap.actions));
  return joinParts(
    SERVICE_ACTIONS.map(
      action =>
        counts[action] > 0 &&
        formatCount(counts[action], ...actionCountNames[action])
    ),
    ', '
  );
}

type ActionDetails = Omit<VisitTrapRequest, 'trapId' | 'actions'>;

function describeCatch({ catchCount, species }: ActionDetails): string {
  if (catchCount === 0) return 'False trigger';
  return joinParts(
    [
      catchCount != null && formatCount(catchCount, 'catch', 'catches'),
      species,
    ],
    ', '
  );
}

/** What was recorded with one action, as in "2 catches, Brown rat". May be empty. */
export function describeActionDetails(
  action: ServiceActionKind,
  trap: ActionDetails
): string {
  switch (action) {
    case 'inspection':
      return trap.finding ? findingLabels[trap.finding] : '';
    case 'bait_changed':
      return joinParts(
        [
          trap.baitProduct,
          trap.baitAmountGrams != null &&
            `${formatNumber(trap.baitAmountGrams)} g`,
        ],
        ', '
      );
    case 'emptied':
      return describeCatch(trap);
    default:
      return '';
  }
}

/** "Trap emptied: 2 catches, Brown rat". */
export function describeAction(
  action: ServiceActionKind,
  details: ActionDetails
): string {
  return joinParts(
    [actionLabels[action], describeActionDetails(action, details)],
    ': '
  );
}

/** Warns that emptied traps were activated after the visit time `at`. */
export function describeReactivation(
  traps: readonly { label: string }[],
  at: string,
  now: Date
) {
  const labels = formatNameList(traps.map(trap => trap.label));
  return {
    title: `${labels} ${traps.length === 1 ? 'has' : 'have'} fired since the visit time`,
    message: `A catch after the visit time (${formatDateTime(at, now)}) is not cleared. If you emptied that one too, change the time.`,
  };
}
