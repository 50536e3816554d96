import { DEMO_TECHNICIAN } from '@/dev/demo/logins';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';

test('trap types', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Settings');
  await pressButton(page, /^Trap types/);
  await expect(page.getByText('Glue board')).toBeVisible();
  await app.capture('trap-types');

  await pressButton(page, /^CO₂ self-resetting trap/);
  await app.capture('trap-type-form', { height: 1800 });

  await pressButton(page, 'Archive type');
  await app.capture('trap-type-archive-dialog');
  await pressButton(page, 'Archive');
  await expect(page.getByText('Restore type')).toBeVisible();
  await pressButton(page, 'Back');
  await app.capture('trap-types-archived', { height: 1600 });

  await pressButton(page, 'Add trap type');
  await page.getByRole('switch', { name: 'Gas canister' }).click();
  await page.getByLabel('Gas canister limit in strikes').fill('0');
  await pressButton(page, 'Save type');
  await app.capture('trap-type-form-errors');
});

test('trap types for a technician', async ({ app, backend, page }) => {
  await app.open(await backend.signIn(DEMO_TECHNICIAN));
  await app.openTab('Settings');
  await pressButton(page, /^Trap types/);
  await expect(page.getByText('Glue board')).toBeVisible();
  await app.capture('trap-types-technician');
});
