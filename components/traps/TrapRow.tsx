import { memo } from 'react';

import { PinBadge } from '@/components/map/PinBadge';
import {
  getServiceBadges,
  PENDING_VISIT_BADGE,
} from '@/components/service/serviceBadges';
import { BadgeList, ListRow, type BadgeProps } from '@/components/ui';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { isAwaitingSignal } from './isAwaitingSignal';
import { trapStateAppearance } from './trapStateAppearance';

interface TrapRowProps {
  trap: Trap;
  subtitle?: string;
  /** A visit to this trap is in the outbox. */
  hasPendingVisit?: boolean;
  onPress: (trap: Trap) => void;
}

function getBadges(trap: Trap, hasPendingVisit: boolean): BadgeProps[] {
  const { label, tone } = trapStateAppearance[trap.state];
  const badges: BadgeProps[] = [
    ...(trap.state === 'ok' ? [] : [{ label, tone }]),
    ...getServiceBadges(trap),
  ];
  if (isAwaitingSignal(trap)) {
    badges.push({ label: 'Waiting for first signal', tone: 'muted' });
  }
  if (hasPendingVisit) badges.push(PENDING_VISIT_BADGE);
  return badges;
}

export const TrapRow = memo(function TrapRow({
  trap,
  subtitle,
  hasPendingVisit = false,
  onPress,
}: TrapRowProps) {
  const badges = getBadges(trap, hasPendingVisit);
  return (
    <ListRow
      accessibilityLabel={joinParts(
        [
          trap.label,
          subtitle,
          trap.state === 'ok' && trapStateAppearance.ok.label,
          ...badges.map(badge => badge.label),
        ],
        ', '
      )}
      title={trap.label}
      subtitle={subtitle}
      leading={<PinBadge state={trap.state} />}
      onPress={() => onPress(trap)}
    >
      {badges.length > 0 && <BadgeList badges={badges} />}
    </ListRow>
  );
});
