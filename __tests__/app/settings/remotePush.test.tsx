import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Account } from '@/dev/backend/apiAccount';

import {
  fetchUser,
  findAlertsTab,
  openSetting,
  waitForPushTokens,
} from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import {
  createTapResponse,
  returnToForeground,
  rotateDeviceToken,
  setDeviceToken,
  setPermission,
  tapNotification,
} from '../../support/pushEvents';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

const backend = setUpBackend();
let account: Account;

beforeEach(async () => {
  jest.clearAllMocks();
  setPermission(true);
  setDeviceToken('first-token');
  account = await backend.signUp();
});

async function createTrap() {
  const customer = await account.createCustomer();
  return account.createTrap({ customerId: customer.id });
}

describe('registration', () => {
  it('creates the channel that the server addresses, on Android only', async () => {
    await renderApp(backend, { account });
    await waitForPushTokens(account, ['first-token']);

    const { calls } = jest.mocked(
      Notifications.setNotificationChannelAsync
    ).mock;
    expect(calls.map(([channelId]) => channelId)).toEqual(
      Platform.OS === 'android' ? ['alerts'] : []
    );
  });

  it('replaces a rotated token', async () => {
    await renderApp(backend, { account });
    await waitForPushTokens(account, ['first-token']);

    rotateDeviceToken('second-token');

    await waitForPushTokens(account, ['second-token']);
  });

  it('reports no failure after an offline start', async () => {
    const app = await renderApp(backend, { account });
    await waitForPushTokens(account, ['first-token']);
    await screen.findByText('No traps yet');
    app.unmount();
    app.device.setOnline(false);
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await renderApp(backend, { device: app.device });
    await openSetting('Notifications');

    await screen.findByText('Push notifications');
    expect(
      screen.queryByText('No alerts while the app is closed')
    ).not.toBeOnTheScreen();
  });

  it('falls back to a local notification when the phone has no token', async () => {
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    const trap = await createTrap();
    await renderApp(backend, { account });
    await screen.findByText('No open alerts');
    await openTab('Settings');
    await screen.findByText(/could not be registered for push/);

    await account.postEvent({ hardwareId: trap.hardwareId });

    await waitFor(() =>
      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
    );
  });
});

describe('permission', () => {
  it('is requested when the company gets its first connected trap', async () => {
    setPermission(false);
    await renderApp(backend, { account });
    await screen.findByText('No traps yet');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await createTrap();

    await waitForPushTokens(account, ['first-token']);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('is requested on a tap on the notice', async () => {
    setPermission(false);
    await renderApp(backend, { account });
    await openTab('Settings');

    await pressButton('Allow notifications');

    await waitForPushTokens(account, ['first-token']);
  });

  it('links to the system settings when denied, although e-mail is on', async () => {
    setPermission(false, false);
    await account.api.patch('/me', { emailAlerts: true });
    await renderApp(backend, { account });
    await openSetting('Notifications, E-mail only');

    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('is read again on a return from the system settings', async () => {
    setPermission(false, false);
    await renderApp(backend, { account });
    await openSetting('Notifications');
    await screen.findByText('Blocked on this phone');
    expect((await fetchUser(account)).pushTokens).toEqual([]);

    setPermission(true);
    returnToForeground();

    expect(
      await screen.findByText('Also while the app is closed')
    ).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  const findTrapDetail = () =>
    screen.findByRole('button', { name: 'Register service' });

  it('opens the trap while the app runs', async () => {
    const trap = await createTrap();
    await renderApp(backend, { account });
    await waitForPushTokens(account, ['first-token']);

    tapNotification({ kind: 'activation', trapId: trap.id });

    expect(await findTrapDetail()).toBeOnTheScreen();
  });

  it('opens the trap from a cold start, above the tabs', async () => {
    const trap = await createTrap();
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValueOnce(
        createTapResponse({ kind: 'signal_lost', trapId: trap.id })
      );

    await renderApp(backend, { account });

    await findTrapDetail();
    await pressButton('Back');
    expect(await findAlertsTab()).toBeSelected();
  });

  it('opens Alerts for a summary', async () => {
    await renderApp(backend, { account });
    await openSetting('Notifications');
    await screen.findByText('Push notifications');

    tapNotification({ kind: 'summary' });

    expect(await findAlertsTab()).toBeSelected();
  });
});
