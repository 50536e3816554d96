import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import {
  addTechnician,
  createEmailAddress,
  inviteTechnician,
} from '@/dev/backend/teamAccounts';

import { fetchUser, openSetting } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  pressButton,
  toggleSwitch,
} from '../../support/userActions';

const backend = setUpBackend();
let owner: Account;

beforeEach(async () => {
  owner = await backend.signUp();
});

async function openTeam(account: Account) {
  await renderApp(backend, { account });
  await openSetting('Team');
  await screen.findByText('Members');
}

async function submitInvite(email: string) {
  await pressButton('Invite a technician');
  await fillField('E-mail', email);
  await pressButton('Send invite');
}

function waitForMailCount(email: string, expectedCount: number) {
  return waitFor(async () =>
    expect(await backend.mail.listMessages(email)).toHaveLength(expectedCount)
  );
}

describe('invites', () => {
  it('mails and lists a new invite', async () => {
    const email = createEmailAddress();
    await openTeam(owner);

    await submitInvite(` ${email.toUpperCase()}`);

    expect(await screen.findByText(email)).toBeOnTheScreen();
    await waitForMailCount(email, 1);
  });

  it('explains an address that belongs to another company', async () => {
    const { email } = await backend.signUp();
    await openTeam(owner);

    await submitInvite(email);

    expect(
      await screen.findByText(/already belongs to another company/)
    ).toBeOnTheScreen();
  });

  it('resends an invite', async () => {
    const { email } = await inviteTechnician(owner);
    await waitForMailCount(email, 1);
    await openTeam(owner);

    await pressButton(new RegExp(`^${email}`));
    await pressButton('Resend invite');

    await waitForMailCount(email, 2);
  });

  it('revokes an invite', async () => {
    const { email } = await inviteTechnician(owner);
    await openTeam(owner);

    await pressButton(new RegExp(`^${email}`));
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    await screen.findByText('Invite revoked');
    expect(screen.queryByText(email)).not.toBeOnTheScreen();
  });
});

describe('the owner', () => {
  it('renames the company', async () => {
    await openTeam(owner);

    await pressButton(/^Company name/);
    await fillField('Company name', ' Morgan & Daughters ');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Company name, Morgan & Daughters')
    ).toBeOnTheScreen();
  });

  it('sets a technician’s e-mail alerts and address', async () => {
    const technician = await addTechnician(backend, owner);
    await openTeam(owner);
    await pressButton(/^Sam Rivers/);

    await toggleSwitch('E-mail alerts');
    await pressButton(/^Alert address/);
    await fillField('E-mail', 'on-call@example.com');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchUser(technician)).toMatchObject({
        emailAlerts: true,
        alertEmail: 'on-call@example.com',
      })
    );
  });

  it('removes a technician', async () => {
    const technician = await addTechnician(backend, owner);
    await openTeam(owner);
    await pressButton(/^Sam Rivers/);

    await pressButton('Remove from team');
    await pressButton('Remove');

    await screen.findByText('Sam Rivers was removed');
    expect(await screen.findByText('Members')).toBeOnTheScreen();
    await expect(fetchUser(technician)).rejects.toMatchObject({ status: 401 });
  });

  it('loses the owner’s controls after handing over', async () => {
    const technician = await addTechnician(backend, owner);
    await openTeam(owner);
    await pressButton(/^Sam Rivers/);

    await pressButton(/^Hand over ownership/);
    await pressButton('Hand over');

    await screen.findByText('Sam Rivers is now the owner');
    expect(screen.queryByText('Remove from team')).not.toBeOnTheScreen();
    expect((await fetchUser(technician)).role).toBe('owner');
  });
});

describe('a technician', () => {
  it('reads the team without being able to change it', async () => {
    await openTeam(await addTechnician(backend, owner));

    expect(
      screen.queryByRole('button', { name: /Invite|Company name/ })
    ).not.toBeOnTheScreen();
    await pressButton(/^Alex Morgan/);
    await screen.findByText('Alert address');
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('gets the owner’s controls as soon as ownership arrives', async () => {
    const technician = await addTechnician(backend, owner);
    await openTeam(technician);

    await owner.api.put('/company/owner', {
      userId: technician.session.user.id,
    });

    expect(await screen.findByText('Invite a technician')).toBeOnTheScreen();
  });

  it('is signed out when removed', async () => {
    const technician = await addTechnician(backend, owner);
    await openTeam(technician);

    await owner.api.delete(`/members/${technician.session.user.id}`);

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });
});
