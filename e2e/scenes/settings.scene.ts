import { PERMISSION_KEY } from '@/dev/adapters/previewSettings';
import { addTechnician, inviteTechnician } from '@/dev/backend/teamAccounts';
import { DEMO_TECHNICIAN } from '@/dev/demo/logins';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { fillField, pressButtonByPrefix } from '../support/pageActions';

test('owner', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Settings');
  await expect(page.getByText('2 members')).toBeVisible();
  await app.capture('settings', { height: 1050 });

  await pressButtonByPrefix(page, 'Appearance');
  await app.capture('settings-appearance');
  await pressButtonByPrefix(page, 'Close');

  await pressButtonByPrefix(page, 'Notifications');
  await app.capture('settings-notifications');
  await pressButtonByPrefix(page, 'Signal timeout');
  await app.capture('settings-signal-timeout');
  await pressButtonByPrefix(page, 'Close');
  await pressButtonByPrefix(page, 'Back');

  await pressButtonByPrefix(page, 'Maya');
  await app.capture('settings-profile');
  await pressButtonByPrefix(page, 'Change password');
  await app.capture('settings-password');
});

test('team', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Settings');
  await pressButtonByPrefix(page, 'Team');
  await expect(page.getByText('Pending')).toBeVisible();
  await app.capture('team');

  await pressButtonByPrefix(page, 'priya');
  await app.capture('team-invite-actions');
  await pressButtonByPrefix(page, 'Close');

  await pressButtonByPrefix(page, 'Invite a technician');
  await fillField(page, 'E-mail', DEMO_TECHNICIAN.email);
  await pressButtonByPrefix(page, 'Send invite');
  await expect(page.getByText('already on your team')).toBeVisible();
  await app.capture('team-invite-refused');
  await pressButtonByPrefix(page, 'Close');
  await app.capture('team-invite-discard');
  await pressButtonByPrefix(page, 'Discard');

  await pressButtonByPrefix(page, 'Tom');
  await app.capture('team-member');
  await pressButtonByPrefix(page, 'Remove from team');
  await app.capture('team-member-removal');
});

test('technician with push denied', async ({ app, backend, page }) => {
  const technician = await backend.signIn(DEMO_TECHNICIAN);
  await technician.api.patch('/me', { emailAlerts: false });
  await page.addInitScript(
    key => localStorage.setItem(key, 'denied'),
    PERMISSION_KEY
  );
  await app.open(technician);
  await app.openTab('Settings');
  await pressButtonByPrefix(page, 'Notifications');
  await app.capture('settings-push-denied');

  await pressButtonByPrefix(page, 'Turn on e-mail alerts');
  await expect(page.getByText('Alerts now go to')).toBeVisible();
  await app.capture('settings-push-denied-with-email');

  await pressButtonByPrefix(page, 'Back');
  await pressButtonByPrefix(page, 'Team');
  await app.capture('team-read-only');
});

test('team that fails to load', async ({ app, demo, page }) => {
  await app.failRequests('GET /members');
  await app.open(demo);
  await app.openTab('Settings');
  await pressButtonByPrefix(page, 'Team');
  await expect(page.getByText('Could not load the team')).toBeVisible();
  await app.capture('team-error');
});

test.describe('without a relay', () => {
  test.use({ serverEnv: { PUSH_RELAY_URL: undefined } });

  test('long names', async ({ app, backend, page }) => {
    const owner = await createLongNamesAccount(backend);
    await addTechnician(backend, owner, 'Bartholomew Wolfeschlegelsteinhausen');
    await inviteTechnician(
      owner,
      'maximiliana.throckmorton-ashdown@environmental-services.example'
    );
    await backend.runSql(
      `UPDATE invites SET expires_at = now() - interval '2 days'`
    );
    await app.open(owner);
    await app.openTab('Settings');
    await expect(page.getByText('2 members')).toBeVisible();
    await app.capture('settings-long-names');

    await pressButtonByPrefix(page, 'Notifications');
    await app.capture('settings-no-relay');
    await pressButtonByPrefix(page, 'Back');

    await pressButtonByPrefix(page, 'Team');
    await app.capture('team-long-names');

    await pressButtonByPrefix(page, 'Bartholomew');
    await pressButtonByPrefix(page, 'Hand over');
    await app.capture('team-hand-over-long-names');
  });
});
