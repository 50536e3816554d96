import { consumableAppearance } from '@/components/service/serviceAppearance';
import type { ConsumableRule, TrapType } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';

function describeRule({
  kind,
  intervalDays,
  activationCapacity,
}: ConsumableRule): string {
  const limits = joinParts(
    [
      activationCapacity != null && formatCount(activationCapacity, 'strike'),
      intervalDays != null && formatCount(intervalDays, 'day'),
    ],
    ' or '
  );
  return joinParts([consumableAppearance[kind].shortLabel, limits], ' ');
}

/** "Bait 180 days · Battery · Gas 24 strikes". */
export function describeConsumables({
  consumables,
}: Pick<TrapType, 'consumables'>): string {
  return joinParts(consumables.map(describeRule)) || 'No consumables';
}
