import { screen } from '@testing-library/react-native';

import {
  createEmailAddress,
  inviteTechnician,
} from '@/dev/backend/teamAccounts';

import {
  enterMailedCode,
  findAlertsTab,
  requestCode,
} from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const backend = setUpBackend();

async function createInvite() {
  const owner = await backend.signUp();
  return { owner, ...(await inviteTechnician(owner)) };
}

async function proveAddress(email: string) {
  await renderApp(backend);
  await pressButton('Create an account');
  await requestCode(email, 'Join your team');
  await enterMailedCode(backend, email);
}

it('joins the inviting company as a technician', async () => {
  const { owner, email } = await createInvite();
  await proveAddress(email);
  await screen.findByText('Invited by Alex Morgan');

  await fillField('Your name', 'Sam Rivers');
  await pressButton('Join team');

  await findAlertsTab();
  expect(await owner.api.listAll('/members')).toContainEqual(
    expect.objectContaining({ email, name: 'Sam Rivers', role: 'technician' })
  );
});

it('leads a sign-up by password with an invited address to the invite', async () => {
  const { email } = await createInvite();
  await renderApp(backend);
  await pressButton('Create an account');
  await fillField('Your name', 'Sam Rivers');
  await fillField('Company name', 'Morgan');
  await fillField('E-mail', email);
  await fillField('Password', 'a long password');
  await pressButton('Create account');

  await enterMailedCode(backend, email);
  await pressButton('Join team');

  expect(await screen.findByText('Your account is ready')).toBeOnTheScreen();
});

it('lets an invited person create their own company instead', async () => {
  const { owner, email } = await createInvite();
  await proveAddress(email);

  await pressButton('Create your own company');
  await fillField('Your name', 'Sam Rivers');
  await fillField('Company name', 'Rivers Pest Control');
  await pressButton('Create account');

  await findAlertsTab();
  expect(await owner.api.listAll('/members')).toHaveLength(1);
});

it('explains an expired invite', async () => {
  const { id, email } = await createInvite();
  await backend.runSql(
    `UPDATE invites SET expires_at = now() - interval '1 day' WHERE id = $1`,
    [id]
  );

  await proveAddress(email);

  expect(
    await screen.findByText('Your invite to Morgan Pest Control has expired')
  ).toBeOnTheScreen();
});

it('explains a revoked invite', async () => {
  const { owner, id, email } = await createInvite();
  await owner.api.delete(`/invites/${id}`);

  await proveAddress(email);

  expect(
    await screen.findByText('Your invite to Morgan Pest Control was withdrawn')
  ).toBeOnTheScreen();
});

it('creates a company after a revoked invite only on request', async () => {
  const { owner, id, email } = await createInvite();
  await owner.api.delete(`/invites/${id}`);
  await proveAddress(email);
  await screen.findByText('You cannot join yet');
  expect(screen.queryByText('Create account')).not.toBeOnTheScreen();

  await pressButton('Create your own company');

  expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
});

it('explains an invite that is revoked after the code', async () => {
  const { owner, id, email } = await createInvite();
  await proveAddress(email);
  await screen.findByText('Invited by Alex Morgan');
  await owner.api.delete(`/invites/${id}`);

  await fillField('Your name', 'Sam Rivers');
  await pressButton('Join team');

  expect(
    await screen.findByText(/^This invite was withdrawn/)
  ).toBeOnTheScreen();
});

it('explains an address without an invite', async () => {
  await proveAddress(createEmailAddress());

  expect(
    await screen.findByText('No invite for this address')
  ).toBeOnTheScreen();
});

it('explains an address that already has a company', async () => {
  const { email } = await backend.signUp();

  await proveAddress(email);

  expect(
    await screen.findByText('You already have a company')
  ).toBeOnTheScreen();
});
