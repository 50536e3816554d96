import { memo } from 'react';

import { BadgeList, ListRow } from '@/components/ui';
import type { ServiceNeed, Trap, TrapType } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { describeServiceNeed } from './describeServiceStatus';
import { getServiceNeedTone, serviceNeedAppearance } from './serviceAppearance';
import { getServiceBadge, PENDING_VISIT_BADGE } from './serviceBadges';

interface ServiceDueRowProps {
  trap: Trap;
  need: ServiceNeed;
  trapType: TrapType | undefined;
  siteName: string | undefined;
  /** A visit that covers the trap is in the outbox. */
  hasPendingVisit: boolean;
  now: Date;
  onPress: (trap: Trap, need: ServiceNeed) => void;
}

export const ServiceDueRow = memo(function ServiceDueRow({
  trap,
  need,
  trapType,
  siteName,
  hasPendingVisit,
  now,
  onPress,
}: ServiceDueRowProps) {
  const { label, icon } = serviceNeedAppearance[need.kind];
  const title = joinParts([trap.label, label]);
  const subtitle = joinParts([
    describeServiceNeed(need, trap, trapType, now),
    siteName,
  ]);
  const badges = trap.serviceNeeds
    .filter(({ kind }) => kind !== need.kind)
    .map(otherNeed => getServiceBadge(otherNeed, trap));
  if (hasPendingVisit) badges.unshift(PENDING_VISIT_BADGE);

  return (
    <ListRow
      icon={icon}
      tone={getServiceNeedTone(need)}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinParts(
        [title, subtitle, ...badges.map(badge => badge.label)],
        ', '
      )}
      onPress={() => onPress(trap, need)}
    >
      {badges.length > 0 && <BadgeList badges={badges} />}
    </ListRow>
  );
});
