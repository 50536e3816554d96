import { Badge, BadgeRow, ListRow, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import type { EmailStatus, LogEntry, LogKind } from '@/types/api';
import { joinParts } from '@/utils/formatText';

interface LogEntryRowProps {
  entry: LogEntry;
  timeText: string;
  onPress?: () => void;
}

const appearanceByKind: Record<LogKind, { icon: IconName; tone: Tone }> = {
  notification: { icon: 'flash', tone: 'danger' },
  notification_confirmed: { icon: 'checkmark-circle', tone: 'success' },
  signal_restored: { icon: 'wifi', tone: 'success' },
  email_failed: { icon: 'mail-unread', tone: 'danger' },
  visit: { icon: 'walk', tone: 'brand' },
  visit_voided: { icon: 'ban', tone: 'muted' },
  service: { icon: 'construct', tone: 'brand' },
  note: { icon: 'chatbox-ellipses', tone: 'warning' },
  position_changed: { icon: 'location', tone: 'info' },
  counter_reset: { icon: 'refresh', tone: 'muted' },
  trap_created: { icon: 'add-circle', tone: 'brand' },
  trap_updated: { icon: 'create', tone: 'muted' },
  trap_deleted: { icon: 'trash', tone: 'muted' },
};

const emailStatusTexts: Record<EmailStatus, string | null> = {
  off: null,
  pending: 'e-mail on its way',
  sent: 'e-mail sent',
  failed: 'e-mail failed',
};

function getAppearance({ details }: LogEntry): { icon: IconName; tone: Tone } {
  return details.kind === 'notification' &&
    details.notificationKind === 'signal_lost'
    ? { icon: 'cloud-offline', tone: 'muted' }
    : appearanceByKind[details.kind];
}

export function LogEntryRow({ entry, timeText, onPress }: LogEntryRowProps) {
  const subtitle = joinParts([
    entry.detail,
    entry.emailStatus && emailStatusTexts[entry.emailStatus],
  ]);
  return (
    <ListRow
      {...getAppearance(entry)}
      accessibilityLabel={joinParts(
        [entry.title, subtitle, timeText, entry.voided && 'Void'],
        ', '
      )}
      title={entry.title}
      subtitle={subtitle}
      subtitleLineCount={3}
      value={timeText}
      trailing={null}
      onPress={onPress}
    >
      {entry.voided && (
        <BadgeRow>
          <Badge label="Void" tone="muted" icon="ban" />
        </BadgeRow>
      )}
    </ListRow>
  );
}
