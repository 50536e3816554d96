import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { readCode } from '@/dev/backend/teamAccounts';
import type { TestBackend } from '@/dev/backend/testBackend';
import type { User } from '@/types/api';

import { fillField, openTab, pressButton } from './userActions';

export const CODE_LABEL = 'Six-digit code';

export async function submitCredentials(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Starts on Sign in, and ends on the screen that takes the code. */
export async function requestCode(
  email: string,
  buttonName = 'E-mail me a code instead'
) {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Send code' });
  await fillField('E-mail', email);
  await pressButton('Send code');
  await screen.findByLabelText(CODE_LABEL);
}

export async function enterMailedCode(backend: TestBackend, email: string) {
  await fillField(CODE_LABEL, await readCode(backend, email));
}

export async function openSetting(name: string) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${name}`));
}

export function findAlertsTab() {
  return screen.findByRole('tab', { name: /^Alerts/ });
}

export function fetchUser(account: Account) {
  return account.api.get<User>('/me');
}

export function waitForPushTokens(account: Account, tokens: string[]) {
  return waitFor(async () =>
    expect((await fetchUser(account)).pushTokens).toEqual(tokens)
  );
}
