import { expect, test } from '../support/fixtures';

test('gateway of a new account', async ({ app, backend, page }) => {
  await app.open(await backend.signUp());
  await app.openTab('Settings');
  await page.getByRole('button', { name: /^Unknown devices/ }).click();
  await expect(page.getByText('No unknown devices')).toBeVisible();
  await app.capture('unknown-devices-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Trap gateway/ }).click();
  await app.capture('gateway-without-key');

  await page.getByRole('button', { name: 'Create key' }).click();
  await page.getByRole('tab', { name: 'Webhook' }).click();
  await expect(
    page.getByText('Waiting for the first event').last()
  ).toBeVisible();
  await app.capture('gateway-new-key', { height: 1150 });
});

test('gateway in use', async ({ app, demo, page }) => {
  const gateway = await demo.getGatewayClient();
  await expect(
    gateway.post('/gateway/things-stack', { uplink_message: {} })
  ).rejects.toThrow('422');
  await app.open(demo);
  await app.openTab('Settings');
  await page.getByRole('button', { name: /^Trap gateway/ }).click();
  await expect(page.getByText(/^A request was rejected/)).toBeVisible();
  await app.capture('gateway-rejection');

  await page.getByRole('button', { name: /^1 unknown device/ }).click();
  await app.capture('unknown-devices');
  await page.getByRole('button', { name: /^Assign to a trap/ }).click();
  await app.capture('unknown-devices-assign');
});

test('activation detection', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Settings');
  await page.getByRole('button', { name: /^Trap types/ }).click();
  await page.getByRole('button', { name: /^Xignal/ }).click();
  await page.getByRole('button', { name: /^Activation detection/ }).click();
  await expect(
    page.getByRole('button', { name: 'Choose state field' })
  ).toBeVisible();
  await app.capture('detection', { height: 1150 });

  await page.getByRole('button', { name: 'Choose state field' }).click();
  await app.capture('detection-fields');
});
