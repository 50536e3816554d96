import { createStackNavigator } from '@react-navigation/stack';

import { AccountSetupScreen } from '@/app/auth/AccountSetupScreen';
import { CodeEntryScreen } from '@/app/auth/CodeEntryScreen';
import { CodeRequestScreen } from '@/app/auth/CodeRequestScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { SignUpScreen } from '@/app/auth/SignUpScreen';
import { CustomerDetailScreen } from '@/app/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '@/app/customers/CustomerFormScreen';
import { SiteFormScreen } from '@/app/customers/SiteFormScreen';
import { GatewayScreen } from '@/app/gateway/GatewayScreen';
import { UnknownDevicesScreen } from '@/app/gateway/UnknownDevicesScreen';
import { UplinkMappingScreen } from '@/app/gateway/UplinkMappingScreen';
import { AdjustPositionScreen } from '@/app/map/AdjustPositionScreen';
import { PickPositionScreen } from '@/app/map/PickPositionScreen';
import { OutboxScreen } from '@/app/outbox/OutboxScreen';
import { CustomerReportScreen } from '@/app/reports/CustomerReportScreen';
import { MemberScreen } from '@/app/settings/MemberScreen';
import { NotificationSettingsScreen } from '@/app/settings/NotificationSettingsScreen';
import { PasswordScreen } from '@/app/settings/PasswordScreen';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { TeamScreen } from '@/app/settings/TeamScreen';
import { CounterResetScreen } from '@/app/traps/CounterResetScreen';
import { HardwareIdFormScreen } from '@/app/traps/HardwareIdFormScreen';
import { TrapBatchFormScreen } from '@/app/traps/TrapBatchFormScreen';
import { TrapDetailScreen } from '@/app/traps/TrapDetailScreen';
import { TrapEventsScreen } from '@/app/traps/TrapEventsScreen';
import { TrapFormScreen } from '@/app/traps/TrapFormScreen';
import { TrapTypeFormScreen } from '@/app/trapTypes/TrapTypeFormScreen';
import { TrapTypesScreen } from '@/app/trapTypes/TrapTypesScreen';
import { CustomerVisitsScreen } from '@/app/visits/CustomerVisitsScreen';
import { VisitDetailScreen } from '@/app/visits/VisitDetailScreen';
import { VisitFormScreen } from '@/app/visits/VisitFormScreen';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

export const Stack = createStackNavigator<RootStackParamList>();

// A swipe from the edge pans the map and must not leave the screen.
const mapScreenOptions = { gestureEnabled: false };

export const signedInScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
    <Stack.Screen name="CustomerReport" component={CustomerReportScreen} />
    <Stack.Screen name="SiteForm" component={SiteFormScreen} />
    <Stack.Screen name="CounterReset" component={CounterResetScreen} />
    <Stack.Screen name="TrapBatchForm" component={TrapBatchFormScreen} />
    <Stack.Screen name="HardwareIdForm" component={HardwareIdFormScreen} />
    <Stack.Screen name="TrapDetail" component={TrapDetailScreen} />
    <Stack.Screen name="TrapEvents" component={TrapEventsScreen} />
    <Stack.Screen name="TrapForm" component={TrapFormScreen} />
    <Stack.Screen
      name="VisitForm"
      component={VisitFormScreen}
      // Two forms for one customer would share a draft and its clientId.
      getId={({ params }) => params.rejectedClientId ?? params.customerId}
    />
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    <Stack.Screen name="CustomerVisits" component={CustomerVisitsScreen} />
    <Stack.Screen name="TrapTypes" component={TrapTypesScreen} />
    <Stack.Screen name="TrapTypeForm" component={TrapTypeFormScreen} />
    <Stack.Screen name="UplinkMapping" component={UplinkMappingScreen} />
    <Stack.Screen name="Gateway" component={GatewayScreen} />
    <Stack.Screen name="UnknownDevices" component={UnknownDevicesScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen
      name="AdjustPosition"
      component={AdjustPositionScreen}
      options={mapScreenOptions}
    />
    <Stack.Screen
      name="PickPosition"
      component={PickPositionScreen}
      options={mapScreenOptions}
    />
  </Stack.Group>
);

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen name="AccountSetup" component={AccountSetupScreen} />
  </Stack.Group>
);
