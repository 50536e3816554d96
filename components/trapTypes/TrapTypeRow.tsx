import { Badge, BadgeRow, ListRow } from '@/components/ui';
import type { TrapType } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';
import { formatTimeout } from '@/utils/formatTime';

import { describeConsumables } from './describeConsumables';
import { trapTypeIcons } from './trapTypeIcons';

interface TrapTypeRowProps {
  trapType: TrapType;
  trapCount: number;
  onPress?: () => void;
}

function listTraits(trapType: TrapType): string[] {
  const { requiresEmptying, inspectionIntervalDays, signalTimeoutMin } =
    trapType;
  return [
    requiresEmptying && 'Emptied by hand',
    inspectionIntervalDays &&
      `Inspect every ${formatCount(inspectionIntervalDays, 'day')}`,
    signalTimeoutMin && `Timeout ${formatTimeout(signalTimeoutMin)}`,
  ].flatMap(trait => trait || []);
}

export function TrapTypeRow({
  trapType,
  trapCount,
  onPress,
}: TrapTypeRowProps) {
  const consumablesText = describeConsumables(trapType);
  const countText = formatCount(trapCount, 'trap');
  const traits = listTraits(trapType);

  return (
    <ListRow
      icon={trapTypeIcons[trapType.icon]}
      tone={trapType.archived ? 'muted' : 'brand'}
      title={trapType.name}
      subtitle={consumablesText}
      subtitleLineCount={4}
      accessibilityLabel={joinParts(
        [trapType.name, consumablesText, countText, ...traits],
        ', '
      )}
      onPress={onPress}
    >
      <BadgeRow>
        <Badge label={countText} tone="brand" />
        {traits.map(trait => (
          <Badge key={trait} label={trait} tone="muted" />
        ))}
      </BadgeRow>
    </ListRow>
  );
}
