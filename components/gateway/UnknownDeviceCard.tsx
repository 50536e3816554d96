import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, ListRow } from '@/components/ui';
import { spacing } from '@/theme';
import type { QuarantinedDevice } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';
import { formatTimeAgo } from '@/utils/formatTime';

interface UnknownDeviceCardProps {
  device: QuarantinedDevice;
  now: Date;
  onAdd: () => void;
  onAssign?: () => void;
  onDismiss: () => void;
}

export function UnknownDeviceCard({
  device,
  now,
  onAdd,
  onAssign,
  onDismiss,
}: UnknownDeviceCardProps) {
  const { hardwareId, lastSeenAt, eventCount } = device;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="hardware-chip-outline"
        tone="warning"
        title={hardwareId}
        subtitle={joinParts([
          `Last seen ${formatTimeAgo(lastSeenAt, now)}`,
          formatCount(eventCount, 'event'),
        ])}
        trailing={
          <IconButton
            icon="close"
            accessibilityLabel={`Dismiss ${hardwareId}`}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        }
      />
      <View style={styles.buttons}>
        <Button
          label="Add as trap"
          accessibilityLabel={`Add as trap, ${hardwareId}`}
          onPress={onAdd}
          style={styles.button}
        />
        {onAssign && (
          <Button
            label="Assign to a trap"
            accessibilityLabel={`Assign to a trap, ${hardwareId}`}
            variant="secondary"
            onPress={onAssign}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginHorizontal: -10 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: 14,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
