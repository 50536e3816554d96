import type { Trap } from '@/types/api';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { openSearchResult, pressButton } from '../support/pageActions';

const LABELS_BY_CONDITION = {
  'needs-emptying': 'T-03',
  'low-battery': 'T-09',
  'no-signal': 'K-12',
  'not-detecting': 'B-05',
  waiting: 'L-06',
  manual: 'L-07',
};

test('trap detail', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'G-04');
  await expect(page.getByText(/^This week/)).toBeVisible();
  await app.capture('trap-detail');
  await app.capture('trap-detail-whole', { height: 1900 });

  await pressButton(page, 'Trap actions');
  await app.capture('trap-menu');

  await pressButton(page, 'Reset counter');
  await app.capture('trap-counter-reset');

  await pressButton(page, 'Back');
  await pressButton(page, 'Trap actions');
  await pressButton(page, 'Edit trap');
  await app.capture('trap-form-edit', { height: 1100 });
});

test('trap conditions', async ({ app, demo, page }) => {
  await app.open(demo);
  for (const [condition, label] of Object.entries(LABELS_BY_CONDITION)) {
    await openSearchResult(page, label);
    await expect(page.getByLabel(/^Loading/)).toHaveCount(0);
    await app.capture(`trap-${condition}`);
    await pressButton(page, 'Back');
  }
});

test('trap events', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'X-01');
  await pressButton(page, /^Device events/);
  await page
    .getByRole('button', { name: /^Heartbeat/ })
    .first()
    .click();
  await app.capture('trap-events');
});

test('trap forms', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'Harbour Bakery');
  await pressButton(page, 'Customer actions');
  await pressButton(page, 'Add a trap');
  await app.capture('trap-form', { height: 1100 });

  const traps = await demo.api.listAll<Trap>('/traps');
  const heldId = traps.find(trap => trap.label === 'G-04')?.hardwareId ?? '';
  await page.getByLabel('Hardware ID').fill(heldId);
  await pressButton(page, 'Save trap');
  await expect(page.getByText('Move ID')).toBeVisible();
  await app.capture('trap-form-move-id');

  await pressButton(page, 'Move ID');
  await pressButton(page, 'T-13 added');
  await pressButton(page, 'Customer actions');
  await pressButton(page, 'Add several traps');
  await page.getByLabel('Number of traps').fill('40');
  await app.capture('trap-batch-form');

  await page.getByLabel('First label').fill('T-10');
  await pressButton(page, 'Add 40 traps');
  await app.capture('trap-batch-form-taken');
});

test('trap offline', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Customers');
  await expect(page.getByText(/^\d+ customers/)).toBeVisible();
  await app.setOnline(false);
  await openSearchResult(page, 'T-01');
  await expect(page.getByText(/chart needs a connection/)).toBeVisible();
  await app.capture('trap-offline', { height: 1700 });
});

test('long trap names', async ({ app, backend, page }) => {
  const account = await createLongNamesAccount(backend);
  await app.open(account);
  await openSearchResult(page, 'WAREHOUSE');
  await expect(page.getByText(/^This week/)).toBeVisible();
  await app.capture('trap-long-names', { height: 1600 });

  await account.api.delete(`/traps/${account.trap.id}`);
  await expect(page.getByText('This trap was deleted')).toBeVisible();
  await app.capture('trap-deleted');
});
