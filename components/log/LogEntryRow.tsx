import { StyleSheet, View } from 'react-native';

import { AppText, Badge, ListRow, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';
import type { EmailStatus, LogEntry, LogKind } from '@/types/api';
import { joinParts } from '@/utils/formatText';

interface LogEntryRowProps {
  entry: LogEntry;
  timeText: string;
  /** For a list that mixes customers. */
  isCustomerShown?: boolean;
  onPress?: () => void;
}

export const appearanceByKind: Record<LogKind, { icon: IconName; tone: Tone }> =
  {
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

export function LogEntryRow({
  entry,
  timeText,
  isCustomerShown = false,
  onPress,
}: LogEntryRowProps) {
  const { title, detail, emailStatus, userName, voided } = entry;
  const subtitle = joinParts([
    detail,
    emailStatus && emailStatusTexts[emailStatus],
  ]);
  const byline = joinParts([
    isCustomerShown && entry.customerName,
    // A confirmation names its user in `detail`.
    entry.kind !== 'notification_confirmed' && userName,
  ]);

  return (
    <ListRow
      {...getAppearance(entry)}
      accessibilityLabel={joinParts(
        [title, subtitle, byline, timeText, voided && 'Void'],
        ', '
      )}
      title={title}
      // A title ends with what happened, so it is never cut short.
      titleLineCount={0}
      subtitle={subtitle}
      // Only a visit's entries have a screen that shows their whole text.
      subtitleLineCount={entry.visitId ? 3 : 0}
      value={timeText}
      trailing={null}
      onPress={onPress}
    >
      {(byline !== '' || voided) && (
        <View style={styles.footer}>
          {voided && <Badge label="Void" tone="muted" icon="ban" />}
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={3}
            style={styles.byline}
          >
            {byline}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
  },
  byline: { flex: 1 },
});
