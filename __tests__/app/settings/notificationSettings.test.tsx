import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { addTechnician } from '@/dev/backend/teamAccounts';

import { openSetting, waitForPushTokens } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  pressButton,
  toggleSwitch,
} from '../../support/userActions';

const backend = setUpBackend();
let account: Account;

beforeEach(async () => {
  account = await backend.signUp();
});

async function openNotificationSettings(signedInAccount = account) {
  const app = await renderApp(backend, { account: signedInAccount });
  await openSetting('Notifications');
  await screen.findByText('Also while the app is closed');
  return app;
}

async function submitTimeout(text: string) {
  await openNotificationSettings();
  await pressButton(/^Signal timeout/);
  await fillField('Minutes without a report', text);
  await pressButton('Save');
}

it('saves a signal timeout typed with a thousands separator', async () => {
  await submitTimeout(' 1,440');

  expect(
    await screen.findByLabelText('Signal timeout, 24 hours')
  ).toBeOnTheScreen();
});

it('names the range of a signal timeout that is too short', async () => {
  await submitTimeout('14');

  expect(
    await screen.findByText('Enter a value from 15 to 1,440.')
  ).toBeOnTheScreen();
});

it('shows the signal timeout read-only to a technician', async () => {
  await openNotificationSettings(await addTechnician(backend, account));

  expect(screen.getByText('1 hour')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Signal timeout/ })
  ).not.toBeOnTheScreen();
});

it('warns when push is turned off while e-mail is off', async () => {
  await openNotificationSettings();

  await toggleSwitch('Push notifications');

  expect(
    await screen.findByText('No alerts while the app is closed')
  ).toBeOnTheScreen();
});

it('leaves a switch unchanged while offline', async () => {
  const { device } = await openNotificationSettings();
  device.setOnline(false);
  await screen.findByText(/^Offline/);

  await toggleSwitch('E-mail alerts');

  await screen.findByText('Changing this setting needs a connection');
  await pressButton('OK');
  expect(
    await screen.findByRole('switch', { name: 'E-mail alerts' })
  ).not.toBeChecked();
});

it('sends a test alert by push and e-mail', async () => {
  await account.api.patch('/me', { emailAlerts: true });
  await openNotificationSettings();
  await waitForPushTokens(account, ['device-push-token']);

  await pressButton('Send a test alert');

  await screen.findByText(
    `Test alert on its way by push and to ${account.email}`
  );
  await waitFor(async () => {
    expect(backend.pushRelay.messages).toHaveLength(1);
    expect(await backend.mail.listMessages(account.email)).toHaveLength(1);
  });
});
