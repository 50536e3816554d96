import { Badge, Card, SectionHeader } from '@/components/ui';
import type { DueStatus, Trap, TrapType } from '@/types/api';

import { ConsumableGauge } from './ConsumableGauge';
import { describeRemaining } from './describeServiceStatus';
import { dueStatusAppearance } from './serviceAppearance';

interface ConsumablesCardProps {
  trap: Trap;
  trapType: TrapType | undefined;
  now: Date;
}

const STATUSES_BY_URGENCY: DueStatus[] = ['due', 'due_soon', 'ok'];

/** Renders nothing for a trap whose type has no consumables. */
export function ConsumablesCard({ trap, trapType, now }: ConsumablesCardProps) {
  const consumables = STATUSES_BY_URGENCY.flatMap(status =>
    trap.consumables.filter(consumable => consumable.status === status)
  );
  const worstStatus = consumables[0]?.status;
  if (!worstStatus) return null;

  return (
    <Card>
      <SectionHeader
        title="Consumables"
        action={<Badge {...dueStatusAppearance[worstStatus]} />}
      />
      {consumables.map(consumable => (
        <ConsumableGauge
          key={consumable.kind}
          consumable={consumable}
          remainingTexts={describeRemaining(
            consumable.kind,
            trap,
            trapType,
            now
          )}
          now={now}
        />
      ))}
    </Card>
  );
}
