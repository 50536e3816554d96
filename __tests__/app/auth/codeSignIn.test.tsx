import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createEmailAddress, readCode } from '@/dev/backend/teamAccounts';

import {
  CODE_LABEL,
  enterMailedCode,
  findAlertsTab,
  requestCode,
} from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const backend = setUpBackend();

it('creates a company for a new address', async () => {
  const email = createEmailAddress();
  await renderApp(backend);
  await requestCode(email);
  await enterMailedCode(backend, email);

  await fillField('Your name', 'Robin Vale');
  await fillField('Company name', 'Vale Pest Control');
  await pressButton('Create account');

  expect(await findAlertsTab()).toBeSelected();
});

it('submits a pasted code that has a separator', async () => {
  const email = createEmailAddress();
  await renderApp(backend);
  await requestCode(email);
  const code = await readCode(backend, email);

  await fillField(CODE_LABEL, ` ${code.slice(0, 3)}-${code.slice(3)}\n`);

  expect(await screen.findByText('Create your company')).toBeOnTheScreen();
});

it('submits the code in the clipboard', async () => {
  const email = createEmailAddress();
  await renderApp(backend);
  await requestCode(email);
  jest
    .mocked(Clipboard.getStringAsync)
    .mockResolvedValue(`Your code: ${await readCode(backend, email)}`);

  await pressButton('Paste code');

  expect(await screen.findByText('Create your company')).toBeOnTheScreen();
});

it('clears a wrong code and says so', async () => {
  const email = createEmailAddress();
  await renderApp(backend);
  await requestCode(email);
  const isZero = (await readCode(backend, email)) === '000000';

  await fillField(CODE_LABEL, isZero ? '111111' : '000000');

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

it('keeps the code for a retry when the server is unreachable', async () => {
  const email = createEmailAddress();
  const { device } = await renderApp(backend);
  await requestCode(email);
  device.setOnline(false);
  await enterMailedCode(backend, email);
  await screen.findByText(/^No connection to the server/);

  device.setOnline(true);
  await pressButton('Continue');

  expect(await screen.findByText('Create your company')).toBeOnTheScreen();
});

it('sends a new code only after the countdown', async () => {
  const email = createEmailAddress();
  await renderApp(backend);
  await requestCode(email);
  expect(screen.queryByText('Resend code')).not.toBeOnTheScreen();

  const getRealTime = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealTime() + 30_000);
  await pressButton('Resend code');
  clock.mockRestore();
  await screen.findByText('New code sent');
  await fillField(CODE_LABEL, await readCode(backend, email, 1));

  expect(await screen.findByText('Create your company')).toBeOnTheScreen();
});

it('offers a new password when the first code clears the earlier one', async () => {
  const { email } = await backend.signUp();
  await renderApp(backend);
  await requestCode(email);

  await enterMailedCode(backend, email);

  await screen.findByText('Your address is confirmed');
  await pressButton('Not now');
  expect(await findAlertsTab()).toBeSelected();
});

it('replaces a forgotten password without asking for it', async () => {
  const { email } = await backend.signUp();
  await renderApp(backend);
  await requestCode(email, 'Forgot password?');
  await enterMailedCode(backend, email);

  await fillField('New password', 'a brand new password');
  await pressButton('Save password');

  await screen.findByText('Password saved');
  await expect(
    backend.signIn({ email, password: 'a brand new password' })
  ).resolves.toMatchObject({ email });
});
