import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { UnknownDeviceCard } from '@/components/gateway/UnknownDeviceCard';
import {
  CardSeparator,
  ListContent,
  PendingContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/components/layout';
import { AppText, EmptyState } from '@/components/ui';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useQuarantineActions } from '@/hooks/gateway/useQuarantineActions';
import { useQuarantinedDevices } from '@/hooks/gateway/useQuarantinedDevices';
import { useTraps } from '@/hooks/traps/useTraps';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

import { AssignDeviceSheet } from './AssignDeviceSheet';

export function UnknownDevicesScreen({
  navigation,
}: RootScreenProps<'UnknownDevices'>) {
  const now = useNow();
  const requireConnection = useRequireConnection();
  const { quarantinedDevices, status, error, refresh } =
    useQuarantinedDevices();
  const { assignDevice, dismissDevice } = useQuarantineActions();
  const hasTraps = useTraps().traps.length > 0;
  const [hardwareIdToAssign, setHardwareIdToAssign] = useState<string | null>(
    null
  );

  function addTrap(hardwareId: string) {
    if (requireConnection('Adding a trap'))
      navigation.navigate('TrapForm', { hardwareId });
  }

  function chooseTrap(hardwareId: string) {
    if (requireConnection('Assigning a device'))
      setHardwareIdToAssign(hardwareId);
  }

  function renderContent() {
    if (status !== 'ready')
      return (
        <PendingContent subject="the devices" error={error} onRetry={refresh} />
      );
    if (quarantinedDevices.length === 0) {
      return (
        <ScrollContent onRefresh={refresh}>
          <EmptyState
            icon="hardware-chip-outline"
            tone="success"
            title="No unknown devices"
            message="A device that reports with a hardware ID that no trap has shows up here."
          />
        </ScrollContent>
      );
    }
    return (
      <ListContent
        data={quarantinedDevices}
        keyExtractor={device => device.hardwareId}
        onRefresh={refresh}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.introduction}>
            These devices report, but no trap has their ID. Their activations
            count from the moment you add or assign them.
          </AppText>
        }
        renderItem={({ item: device }) => (
          <UnknownDeviceCard
            device={device}
            now={now}
            onAdd={() => addTrap(device.hardwareId)}
            onAssign={
              hasTraps ? () => chooseTrap(device.hardwareId) : undefined
            }
            onDismiss={() => dismissDevice(device.hardwareId)}
          />
        )}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="Unknown devices" />}>
      {renderContent()}
      {hardwareIdToAssign !== null && (
        <AssignDeviceSheet
          hardwareId={hardwareIdToAssign}
          onSelect={trap => assignDevice(hardwareIdToAssign, trap)}
          onClose={() => setHardwareIdToAssign(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md },
});
