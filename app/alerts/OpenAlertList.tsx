import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DeliveryCoverageNotice } from '@/app/settings/DeliveryCoverageNotice';
import { AlertCard } from '@/components/alerts/AlertCard';
import { LEAVE_DURATION_MS, LeavingRow } from '@/components/alerts/LeavingRow';
import { ListContent, ScrollContent } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useConfirmAlerts } from '@/hooks/alerts/useConfirmAlerts';
import { useLeavingItems } from '@/hooks/alerts/useLeavingItems';
import { useConnection } from '@/hooks/data/useConnection';
import { useNow } from '@/hooks/useNow';
import type { Notification } from '@/types/api';
import { formatRecentTime } from '@/utils/formatTime';

import { SetupGuide } from './SetupGuide';

interface OpenAlertListProps {
  notifications: readonly Notification[];
}

export function OpenAlertList({ notifications }: OpenAlertListProps) {
  const navigation = useNavigation();
  const now = useNow();
  const { isOnline, synchronizeNow } = useConnection();
  const confirmAlerts = useConfirmAlerts();
  const leaveDurationMs = useReducedMotion() ? 0 : LEAVE_DURATION_MS;
  const { visibleItems, leavingIds } = useLeavingItems(
    notifications,
    leaveDurationMs
  );

  const openTrap = useCallback(
    ({ trapId }: Notification) => navigation.navigate('TrapDetail', { trapId }),
    [navigation]
  );
  const confirmAlert = useCallback(
    (notification: Notification) => confirmAlerts([notification]),
    [confirmAlerts]
  );

  if (visibleItems.length === 0) {
    return (
      <ScrollContent onRefresh={synchronizeNow}>
        <SetupGuide />
        <EmptyState
          icon={isOnline ? 'shield-checkmark-outline' : 'cloud-offline-outline'}
          tone={isOnline ? 'success' : 'muted'}
          title="No open alerts"
          message={
            isOnline
              ? 'When a trap is activated or loses signal, it shows up here.'
              : 'New alerts arrive when you are back online.'
          }
        />
      </ScrollContent>
    );
  }

  return (
    <ListContent
      data={visibleItems}
      keyExtractor={notification => notification.id}
      onRefresh={synchronizeNow}
      ListFooterComponent={DeliveryCoverageNotice}
      renderItem={({ item }) => (
        <LeavingRow isLeaving={leavingIds.has(item.id)}>
          <AlertCard
            notification={item}
            timeText={formatRecentTime(item.occurredAt, now)}
            onOpen={openTrap}
            onConfirm={confirmAlert}
          />
        </LeavingRow>
      )}
    />
  );
}
