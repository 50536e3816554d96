import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlertsScreen } from '@/app/alerts/AlertsScreen';
import { CustomersScreen } from '@/app/customers/CustomersScreen';
import { LogScreen } from '@/app/log/LogScreen';
import { MapScreen } from '@/app/map/MapScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TabBar, type TabIcons } from '@/components/layout';
import { useAlertToasts } from '@/hooks/alerts/useAlertToasts';
import { useNotifications } from '@/hooks/alerts/useNotifications';
import { useAccountTasks } from '@/hooks/auth/useAccountTasks';
import { useOutboxToasts } from '@/hooks/outbox/useOutboxToasts';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

const iconsByRoute: Record<keyof TabParamList, TabIcons> = {
  Alerts: { selected: 'notifications', unselected: 'notifications-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Customers: { selected: 'business', unselected: 'business-outline' },
  Log: { selected: 'document-text', unselected: 'document-text-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

export function TabNavigator() {
  const { notifications } = useNotifications();
  useAccountTasks();
  useAlertToasts();
  useOutboxToasts();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} iconsByRoute={iconsByRoute} />}
    >
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ tabBarBadge: notifications.length }}
      />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
