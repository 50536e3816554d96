import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useNewNotifications } from '@/hooks/alerts/useNotifications';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';
import { buildLocalNotifications } from '@/utils/push/localNotifications';

import { usePushStatus } from './usePushStatus';

/** Raises local notifications where no remote push arrives, and opens a tapped one of either kind. */
export function usePushAlerts(): void {
  const { pushSender } = useAdapters();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { usesLocalNotifications } = usePushStatus();

  useNewNotifications(notifications => {
    if (!usesLocalNotifications) return;
    buildLocalNotifications(notifications).forEach(
      pushSender.showLocalNotification
    );
  });

  useEffect(
    () =>
      pushSender.subscribeToTaps(({ kind, trapId }) => {
        if (trapId) navigation.navigate('TrapDetail', { trapId });
        else if (kind === 'summary') {
          openTab({ screen: 'Alerts', params: { segment: 'open' } });
        }
      }),
    [navigation, openTab, pushSender]
  );
}
