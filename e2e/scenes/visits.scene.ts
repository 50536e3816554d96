import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { openSearchResult, pressButton } from '../support/pageActions';

function toggleCheckbox(page: Page, name: RegExp) {
  return page.getByRole('checkbox', { name }).last().click();
}

function openServiceDue(page: Page) {
  return page.getByRole('tab', { name: /^Service due/ }).click();
}

test('service due and its visit', async ({ app, demo, page }) => {
  await app.open(demo);
  await openServiceDue(page);
  await expect(page.getByText(/^Bring /).first()).toBeVisible();
  await app.capture('service-due');
  await app.capture('service-due-whole', { height: 1900 });

  await pressButton(page, 'New visit at Harbour Bakery');
  await app.capture('visit-form-due');
  await app.capture('visit-form-due-whole', { height: 1500 });

  await pressButton(page, 'Adjust T-03');
  await toggleCheckbox(page, /^Inspection at/);
  await page.getByRole('radio', { name: 'Damaged' }).last().click();
  await page.getByRole('button', { name: 'One catch more' }).last().click();
  await app.capture('visit-trap-adjustment');
  await pressButton(page, 'Done');

  await pressButton(page, 'Search traps');
  await app.capture('visit-trap-picker');
  await page.getByRole('button', { name: 'Adjust T-02' }).last().click();
  await app.capture('visit-trap-adjustment-over-picker');
  await page.getByRole('button', { name: 'Done' }).last().click();
  await page.getByRole('searchbox').fill('zebra');
  await app.capture('visit-trap-picker-no-results');
  await pressButton(page, 'Done');

  await pressButton(page, 'Back');
  await app.capture('visit-leave-dialog');
  await pressButton(page, 'Leave as draft');
  await pressButton(page, 'Continue visit at Harbour Bakery');
  await app.capture('visit-draft-restored');

  await app.setOnline(false);
  await pressButton(page, /^Save visit/);
  await expect(page.getByText('Visit waiting').first()).toBeVisible();
  await app.capture('service-due-waiting');
});

test('visit form', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'Northfield Grain');
  await pressButton(page, 'New visit');
  await app.capture('visit-form-empty');

  await pressButton(page, 'Select all');
  await toggleCheckbox(page, /^Bait changed/);
  await page.getByLabel('Bait amount').fill('-5');
  await page.getByLabel('Note', { exact: true }).fill('Gap '.repeat(501));
  await pressButton(page, /^Save visit/);
  await app.capture('visit-form-errors', { height: 1300 });
});

test('rejected visit', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.failRequests('POST /visits', 422, {
    code: 'invalid',
    message: 'simulated rejection',
    fieldErrors: {
      at: { code: 'in_future', message: '' },
      'traps[0].trapId': { code: 'not_found', message: '' },
    },
  });
  await openServiceDue(page);
  await pressButton(page, 'New visit at Harbour Bakery');
  await pressButton(page, /^Save visit/);
  await pressButton(page, /1 not sent$/);
  await pressButton(page, /^Edit/);
  await app.capture('visit-form-rejected', { height: 1500 });
});

test('visit with long names', async ({ app, backend, page }) => {
  const account = await createLongNamesAccount(backend);
  await app.open(account);
  await openSearchResult(page, 'WAREHOUSE');
  await pressButton(page, 'Register service');
  await toggleCheckbox(page, /^Trap emptied/);
  await toggleCheckbox(page, /^Gas canister changed/);
  await account.postEvent({ hardwareId: account.trap.hardwareId });
  await expect(page.getByText(/has fired since/)).toBeVisible();
  await app.capture('visit-form-long-names', { height: 1100 });

  await pressButton(page, /^Save visit/);
  await app.capture('visit-reactivation-dialog');
});

test('visit history and detail', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'Trattoria Lucia');
  await page.getByRole('tab', { name: 'Visits' }).click();
  const rows = page.getByRole('button', { name: /^Visit / });
  await expect(rows.first()).toBeVisible();
  await app.capture('visit-history', { height: 1200 });

  await pressButton(page, 'See all visits');
  await app.capture('visit-history-all');

  await rows.filter({ hasText: 'inspected,' }).first().click();
  await app.capture('visit-detail', { height: 1100 });

  await pressButton(page, 'Void this visit');
  await page.getByRole('radio', { name: 'Duplicate' }).click();
  await app.capture('visit-void-sheet');

  await pressButton(page, 'Void visit');
  await expect(page.getByText('This visit is void')).toBeVisible();
  await app.capture('visit-detail-void');
});

test('consumables', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'G-04');
  await expect(page.getByText('Consumables')).toBeVisible();
  await app.capture('consumables', { height: 1100 });
});

test('nothing due', async ({ app, backend, page }) => {
  const account = await backend.signUp();
  await account.createCustomer();
  await app.open(account);
  await openServiceDue(page);
  await expect(page.getByText('No service due')).toBeVisible();
  await app.capture('service-due-empty');

  await openSearchResult(page, 'Harbour Bakery');
  await pressButton(page, 'New visit');
  await pressButton(page, 'Save visit');
  await app.capture('visit-form-no-traps');
});

test('visit to 1,000 traps', async ({ app, backend, page }) => {
  const account = await backend.signUp();
  const { id: customerId } = await account.createCustomer();
  const { id: typeId } = await account.findTrapType('Bait station');
  for (const prefix of 'ABCDE') {
    await account.api.post('/traps/batch', {
      customerId,
      typeId,
      labels: Array.from({ length: 200 }, (_, index) => `${prefix}-${index}`),
    });
  }
  await app.open(account);
  await openSearchResult(page, 'Harbour Bakery');
  await pressButton(page, 'New visit');
  await pressButton(page, 'Select all');
  await toggleCheckbox(page, /^Inspection/);
  await expect(page.getByText('Save visit · 1,000 actions')).toBeVisible();
  await app.capture('visit-form-1000-traps');
});

test('detection problem', async ({ app, demo, page }) => {
  await app.open(demo);
  await openServiceDue(page);
  await pressButton(page, /^B-05 · Not detecting/);
  await expect(
    page.getByRole('heading', { name: 'Activation detection' })
  ).toBeVisible();
  await app.capture('service-due-detection-fix');
});
