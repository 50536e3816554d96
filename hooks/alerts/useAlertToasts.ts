import { useNavigation } from '@react-navigation/native';

import { alertAppearance } from '@/components/alerts/alertAppearance';
import { describeNewAlert } from '@/components/alerts/alertTexts';
import { useToast } from '@/contexts/ToastContext';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';
import { formatCount } from '@/utils/formatText';

import { useNewNotifications } from './useNotifications';

export function useAlertToasts(): void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const showToast = useToast();

  useNewNotifications(notifications => {
    const [notification] = notifications;
    if (notification && notifications.length === 1) {
      const { tone, icon } = alertAppearance[notification.kind];
      showToast({
        message: describeNewAlert(notification),
        tone,
        icon,
        onPress: () =>
          navigation.navigate('TrapDetail', { trapId: notification.trapId }),
      });
      return;
    }
    showToast({
      message: formatCount(notifications.length, 'new alert'),
      tone: 'danger',
      icon: 'notifications',
      onPress: () => openTab({ screen: 'Alerts', params: { segment: 'open' } }),
    });
  });
}
