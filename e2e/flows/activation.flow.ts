import { getDemoTrap } from '@/dev/demo/company';
import { DEMO_OWNER } from '@/dev/demo/logins';

import { expect, test } from '../support/fixtures';

test('the demo login opens the demo alerts', async ({ app, page }) => {
  await app.open();

  await page.getByLabel('E-mail', { exact: true }).fill(DEMO_OWNER.email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_OWNER.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Confirm T-01' })
  ).toBeVisible();
});

test('a new activation appears at the top of the list without a refresh', async ({
  app,
  demo,
  page,
}) => {
  await app.open(demo);
  await page.getByRole('button', { name: 'Confirm T-01' }).waitFor();

  await demo.postEvent({ hardwareId: getDemoTrap('A-01').hardwareId });

  await expect(page.getByText('Open · 5')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Confirm A-01' })
  ).toBeInViewport({ ratio: 1 });
});

test('a confirmation made offline reaches the server after a reconnect', async ({
  app,
  demo,
  page,
}) => {
  const confirmButton = page.getByRole('button', { name: 'Confirm T-01' });
  await app.open(demo);
  await confirmButton.waitFor();

  await app.setOnline(false);
  await confirmButton.click();
  await confirmButton.waitFor({ state: 'hidden' });
  await app.setOnline(true);

  await expect
    .poll(() => demo.api.listAll('/notifications?status=open'))
    .not.toContainEqual(expect.objectContaining({ trapLabel: 'T-01' }));
});
