import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import type { Account } from '@/dev/backend/apiAccount';

import { fetchUser } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

const backend = setUpBackend({ PUSH_RELAY_URL: undefined });
let account: Account;

beforeEach(async () => {
  jest.clearAllMocks();
  account = await backend.signUp();
});

async function activateTrapWhileRunning() {
  const customer = await account.createCustomer();
  const trap = await account.createTrap({ customerId: customer.id });
  await renderApp(backend, { account });
  await screen.findByText('No open alerts');
  await account.postEvent({ hardwareId: trap.hardwareId });
  await screen.findByRole('button', { name: 'Confirm T-01' });
  return trap;
}

it('raises one local notification from the live update', async () => {
  const trap = await activateTrapWhileRunning();

  expect(
    jest.mocked(Notifications.scheduleNotificationAsync).mock.calls
  ).toMatchObject([
    [
      {
        content: {
          title: 'T-01 activated',
          body: 'Harbour Bakery',
          data: { trapId: trap.id },
        },
      },
    ],
  ]);
});

it('raises none when push is turned off', async () => {
  await account.api.patch('/me', { pushEnabled: false });

  await activateTrapWhileRunning();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('says that a closed app gets no push, and turns on e-mail in one tap', async () => {
  await renderApp(backend, { account });
  await openTab('Settings');
  await screen.findByText(/^This server cannot send push/);

  await pressButton('Turn on e-mail alerts');

  await screen.findByText(`Alerts now go to ${account.email}`);
  expect(screen.queryByText(/while the app is closed/)).not.toBeOnTheScreen();
  expect((await fetchUser(account)).emailAlerts).toBe(true);
});
