import type { Trap } from '@/types/api';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';

test('open alerts', async ({ app, demo, page }) => {
  await app.open(demo);
  await expect(
    page.getByRole('button', { name: 'Confirm T-01' })
  ).toBeVisible();
  await app.capture('alerts-open');

  const traps = await demo.api.listAll<Trap>('/traps');
  const getHardwareId = (label: string) =>
    traps.find(trap => trap.label === label)?.hardwareId ?? null;
  await demo.postEvent({
    hardwareId: getHardwareId('K-12'),
    kind: 'heartbeat',
  });
  await expect(page.getByText('Signal is back')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm all' }).click();
  await app.capture('alerts-second-tap');

  await demo.postEvent({ hardwareId: getHardwareId('T-02') });
  await expect(page.getByText(/was activated$/)).toBeVisible();
  await app.capture('alerts-toast');
});

test('no open alerts', async ({ app, demo, page }) => {
  await demo.api.patch('/me', { emailAlerts: true });
  await app.open(demo);
  await page.getByRole('button', { name: 'Confirm all' }).click();
  await page.getByText('Tap again').click();
  await expect(page.getByText('No open alerts')).toBeVisible();
  await app.capture('alerts-empty');
});

test.describe('without a push relay', () => {
  test.use({ serverEnv: { PUSH_RELAY_URL: undefined } });

  test('first run', async ({ app, backend, page }) => {
    const account = await backend.signUp();
    await app.open(account);
    await expect(page.getByText('0 of 4 steps done')).toBeVisible();
    await app.capture('alerts-first-run');

    await account.createCustomer();
    await expect(page.getByText('1 of 4 steps done')).toBeVisible();
    await app.capture('alerts-first-customer');

    await page.getByRole('button', { name: /^Hide/ }).click();
    await expect(page.getByText(/^No alerts while/)).toBeVisible();
    await app.capture('alerts-not-covered');
  });
});

test('long names', async ({ app, backend, page }) => {
  await app.open(await createLongNamesAccount(backend));
  await expect(page.getByText('1 activation')).toBeVisible();
  await app.capture('alerts-long-names');
});

test('loading', async ({ app, demo, page }) => {
  await app.stallRequests('GET /notifications');
  await app.open(demo);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.capture('alerts-loading');
});

test('error', async ({ app, demo, page }) => {
  await app.failRequests('GET /notifications');
  await app.open(demo);
  await expect(page.getByText('Could not load alerts')).toBeVisible();
  await app.capture('alerts-error');
});
