import { format } from 'date-fns/format';
import { View } from 'react-native';

import { AppText, Icon, ListRow, type IconName } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing, type Tone } from '@/theme';
import type { EventKind, TrapEvent } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';

interface TrapEventRowProps {
  event: TrapEvent;
  isExpanded: boolean;
  now: Date;
  onToggle: () => void;
}

const appearanceByKind: Record<
  EventKind,
  { title: string; icon: IconName; tone: Tone }
> = {
  activation: { title: 'Activation', icon: 'flash', tone: 'danger' },
  heartbeat: { title: 'Heartbeat', icon: 'pulse', tone: 'success' },
  battery: { title: 'Battery report', icon: 'battery-half', tone: 'brand' },
};

function getDetails({ receivedAt, deviceTime, payload }: TrapEvent) {
  const formatExactTime = (instant: string) =>
    format(instant, 'd MMM yyyy, HH:mm:ss');
  return [
    { label: 'Received', text: formatExactTime(receivedAt) },
    { label: 'Device clock', text: formatExactTime(deviceTime) },
    {
      label: 'Payload',
      text: payload === null ? 'None' : JSON.stringify(payload, null, 2),
    },
  ];
}

export function TrapEventRow({
  event,
  isExpanded,
  now,
  onToggle,
}: TrapEventRowProps) {
  const styles = useStyles();
  return (
    <>
      <ListRow
        {...appearanceByKind[event.kind]}
        subtitle={joinParts([
          formatDateTime(event.occurredAt, now),
          event.batteryPct !== null && `battery ${event.batteryPct}%`,
        ])}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textTertiary"
          />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.details}>
          {getDetails(event).map(({ label, text }) => (
            <View key={label}>
              <AppText variant="label" color="textTertiary">
                {label}
              </AppText>
              <AppText selectable variant="detail">
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  details: {
    gap: spacing.sm,
    marginHorizontal: 14,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.muted,
  },
}));
