import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar, type TabIcons } from '@/components/layout';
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
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} iconsByRoute={iconsByRoute} />}
    >
      {null}
    </Tab.Navigator>
  );
}
