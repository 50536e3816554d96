import { screen } from '@testing-library/react-native';

import { createEmailAddress } from '@/dev/backend/teamAccounts';

import { findAlertsTab, submitCredentials } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { fillField, openTab, pressButton } from '../../support/userActions';

const backend = setUpBackend();

async function submitSignUp(email: string, password = 'a long password') {
  await pressButton('Create an account');
  await fillField('Your name', 'Robin Vale');
  await fillField('Company name', 'Vale Pest Control');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('sign in', () => {
  it('accepts an address with capitals and surrounding spaces', async () => {
    const { email, password } = await backend.signUp();
    await renderApp(backend);

    await submitCredentials(` ${email.toUpperCase()} `, password);

    expect(await findAlertsTab()).toBeSelected();
  });

  it('reports a wrong password and keeps the address', async () => {
    const { email } = await backend.signUp();
    await renderApp(backend);

    await submitCredentials(email, 'not the password');

    await screen.findByText('The e-mail address or password is not right.');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  it('explains an ended session and prefills its address', async () => {
    const account = await backend.signUp();
    await account.api.post('/auth/logout');

    await renderApp(backend, { account });

    await screen.findByText('Your session has ended');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.email);
  });
});

describe('sign up', () => {
  it('makes the user the owner of a new company', async () => {
    await renderApp(backend);

    await submitSignUp(createEmailAddress());

    await openTab('Settings');
    expect(await screen.findByText('Vale Pest Control')).toBeOnTheScreen();
    expect(screen.getByText('Owner')).toBeOnTheScreen();
  });

  it('rejects a password of 7 characters', async () => {
    await renderApp(backend);

    await submitSignUp(createEmailAddress(), '1234567');

    expect(
      await screen.findByText('Use at least 8 characters.')
    ).toBeOnTheScreen();
  });

  it('carries an address that has an account over to Sign in', async () => {
    const { email } = await backend.signUp();
    await renderApp(backend);
    await submitSignUp(email);
    await screen.findByText('This e-mail address already has an account.');

    await pressButton('Sign in');

    await screen.findByRole('button', { name: 'Forgot password?' });
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});
