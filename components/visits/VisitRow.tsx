import {
  AppText,
  Badge,
  ListRow,
  type BadgeProps,
  type IconName,
} from '@/components/ui';
import type { VisitSummary } from '@/hooks/visits/useVisitHistory';
import { formatCount, joinParts } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';

import { describeWork } from './visitWording';

interface VisitRowProps {
  visit: VisitSummary;
  now: Date;
  onPress: (visit: VisitSummary) => void;
}

const statusAppearance: Record<
  VisitSummary['status'],
  { icon: IconName; badge?: BadgeProps }
> = {
  draft: { icon: 'create', badge: { label: 'Draft', tone: 'info' } },
  pending: { icon: 'time', badge: { label: 'Waiting', tone: 'warning' } },
  unsent: {
    icon: 'alert-circle',
    badge: { label: 'Not sent', tone: 'danger' },
  },
  stored: { icon: 'walk' },
  voided: { icon: 'ban', badge: { label: 'Void', tone: 'muted' } },
};

function describeVisit({ status, traps, userName }: VisitSummary): string {
  if (status === 'draft') return 'Not saved yet. Tap to continue.';
  const scope =
    traps.length > 0 ? formatCount(traps.length, 'trap') : 'Note only';
  return joinParts([joinParts([userName, scope]), describeWork(traps)], '\n');
}

export function VisitRow({ visit, now, onPress }: VisitRowProps) {
  const { icon, badge } = statusAppearance[visit.status];
  const title = formatDateTime(visit.at, now);
  const subtitle = describeVisit(visit);

  return (
    <ListRow
      icon={icon}
      tone={badge?.tone}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={3}
      trailing={badge && <Badge {...badge} />}
      accessibilityLabel={joinParts(
        [`Visit ${title}`, badge?.label, subtitle, visit.note],
        ', '
      )}
      onPress={() => onPress(visit)}
    >
      {visit.note ? (
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          “{visit.note}”
        </AppText>
      ) : null}
    </ListRow>
  );
}
