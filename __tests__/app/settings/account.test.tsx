import { screen } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { addTechnician } from '@/dev/backend/teamAccounts';

import { fetchUser, openSetting } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../support/userActions';

const backend = setUpBackend();
let account: Account;

beforeEach(async () => {
  account = await backend.signUp();
});

async function submitPasswordChange(currentPassword: string) {
  await renderApp(backend, { account });
  await openSetting('Alex Morgan');
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a brand new password');
  await pressButton('Save password');
}

it('changes the name', async () => {
  await renderApp(backend, { account });
  await openSetting('Alex Morgan');

  await pressButton(/^Name/);
  await fillField('Your name', 'Alex Vale');
  await pressButton('Save');

  expect(await screen.findByLabelText('Name, Alex Vale')).toBeOnTheScreen();
});

describe('closing the name sheet', () => {
  async function closeNameSheet(text: string) {
    await renderApp(backend, { account });
    await openSetting('Alex Morgan');
    await pressButton(/^Name/);
    await fillField('Your name', text);
    await pressButton('Close');
  }

  it('keeps typed text when the user declines to discard it', async () => {
    await closeNameSheet('Alex Vale');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex Vale');
  });

  it('discards typed text after a confirmation', async () => {
    await closeNameSheet('Alex Vale');

    await pressButton('Discard');

    expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
  });

  it('asks nothing when the text is unchanged', async () => {
    await closeNameSheet('Alex Morgan');

    expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
  });
});

it('changes the password', async () => {
  await submitPasswordChange(account.password);

  await screen.findByText('Password saved');
  await expect(
    backend.signIn({ email: account.email, password: 'a brand new password' })
  ).resolves.toMatchObject({ email: account.email });
});

it('reports a wrong current password under its field', async () => {
  await submitPasswordChange('not the password');

  expect(await screen.findByText('This is not correct.')).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const app = await renderApp(backend, { account });
  await openSetting('Appearance');
  await selectOption('Dark');
  await screen.findByLabelText('Appearance, Dark');

  app.unmount();
  await renderApp(backend, { device: app.device });

  await openSetting('Appearance');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('signs out after a confirmation', async () => {
  await renderApp(backend, { account });
  await openSetting('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

it('warns before signing out with unsent items', async () => {
  const customer = await account.createCustomer();
  const trap = await account.createTrap({ customerId: customer.id });
  await account.postEvent({ hardwareId: trap.hardwareId });
  const { device } = await renderApp(backend, { account });
  await screen.findByRole('button', { name: 'Confirm T-01' });
  device.setOnline(false);
  await pressButton('Confirm T-01');
  await screen.findByText('No open alerts');

  await openSetting('Sign out');

  expect(
    await screen.findByText('Sign out with 1 unsent item?')
  ).toBeOnTheScreen();
});

it('deletes the account', async () => {
  await renderApp(backend, { account });
  await openSetting('Delete account');

  await pressButton('Delete');

  await screen.findByText('Your account is deleted');
  expect(screen.queryByText('Your session has ended')).not.toBeOnTheScreen();
  await expect(fetchUser(account)).rejects.toMatchObject({ status: 401 });
});

it('asks an owner with technicians to hand over before deleting', async () => {
  await addTechnician(backend, account);
  await renderApp(backend, { account });
  await openSetting('Team, 2 members');
  await pressButton('Back');

  await pressButton('Delete account');

  expect(
    await screen.findByText('Hand over ownership first')
  ).toBeOnTheScreen();
});
