import type { Page } from '@playwright/test';

import { inviteTechnician, readCode } from '@/dev/backend/teamAccounts';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { fillField, pressButtonByPrefix } from '../support/pageActions';

async function requestCode(page: Page, email: string, buttonName: string) {
  await fillField(page, 'E-mail', email);
  await pressButtonByPrefix(page, buttonName);
  await pressButtonByPrefix(page, 'Send code');
}

test('sign in and sign up', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Forgot password?')).toBeVisible();
  await app.capture('auth-sign-in');

  await fillField(page, 'E-mail', 'maya@kestrel.example');
  await fillField(page, 'Password', 'not the password');
  await pressButtonByPrefix(page, 'Sign in');
  await expect(page.getByText('is not right')).toBeVisible();
  await app.capture('auth-sign-in-refused');

  await pressButtonByPrefix(page, 'Create an account');
  await expect(page.getByText('Company name')).toBeVisible();
  await app.capture('auth-sign-up');

  await pressButtonByPrefix(page, 'Create account');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await app.capture('auth-sign-up-invalid');
});

test('ended session and forgotten password', async ({ app, backend, page }) => {
  const account = await backend.signUp();
  await account.api.post('/auth/logout');
  await app.open(account);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await app.capture('auth-session-ended');

  await pressButtonByPrefix(page, 'Forgot password?');
  await expect(page.getByText('Forgot your password?')).toBeVisible();
  await app.capture('auth-forgot-password');

  await pressButtonByPrefix(page, 'Send code');
  await fillField(page, 'Six-digit code', '042');
  await app.capture('auth-code');

  const code = await readCode(backend, account.email);
  await fillField(page, 'Six-digit code', code);
  await expect(page.getByText('Your address is confirmed')).toBeVisible();
  await app.capture('auth-password-offer');
});

test('invite', async ({ app, backend, page }) => {
  const owner = await createLongNamesAccount(backend);
  const { email } = await inviteTechnician(
    owner,
    'bartholomew.wolfeschlegelsteinhausen@environmental-services.example'
  );
  await app.open();
  await requestCode(page, email, 'E-mail me a code instead');
  const code = await readCode(backend, email);

  await fillField(
    page,
    'Six-digit code',
    code === '000000' ? '111111' : '000000'
  );
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await app.capture('auth-code-wrong');

  await fillField(page, 'Six-digit code', code);
  await expect(page.getByText('Invited by')).toBeVisible();
  await app.capture('auth-join');
});

test('revoked invite', async ({ app, backend, demo, page }) => {
  const { id, email } = await inviteTechnician(demo);
  await demo.api.delete(`/invites/${id}`);
  await app.open();
  await requestCode(page, email, 'E-mail me a code instead');

  await fillField(page, 'Six-digit code', await readCode(backend, email));

  await expect(page.getByText('was withdrawn')).toBeVisible();
  await app.capture('auth-invite-revoked');
});
