import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { openSearchResult, pressButton } from '../support/pageActions';

test('customer list', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Customers');
  await expect(page.getByText(/^\d+ customers/)).toBeVisible();
  await app.capture('customers-list');

  await page.getByRole('searchbox').fill('harbour');
  await expect(page.getByText('1 customer', { exact: true })).toBeVisible();
  await app.capture('customers-search');

  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
  await app.capture('customers-no-results');
});

test('customer detail', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'Harbour Bakery');
  await expect(page.getByRole('link', { name: /^Call/ })).toBeVisible();
  await app.capture('customer-detail');
  await app.capture('customer-detail-whole', { height: 1900 });

  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(
    page.getByRole('button', { name: /^Visit / }).first()
  ).toBeVisible();
  await app.capture('customer-visits');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Most active traps')).toBeVisible();
  await app.capture('customer-activity', { height: 1200 });

  await pressButton(page, 'Customer actions');
  await app.capture('customer-menu');

  await pressButton(page, 'Edit customer');
  await app.capture('customer-form-edit', { height: 960 });

  await pressButton(page, 'Delete customer');
  await app.capture('customer-delete-blocked');
});

test('site form', async ({ app, demo, page }) => {
  await app.open(demo);
  await openSearchResult(page, 'Northfield Grain');
  await app.capture('customer-detail-searchable');

  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();
  await app.capture('site-form');

  await pressButton(page, 'Delete site');
  await app.capture('site-delete');
});

test('first customer', async ({ app, backend, page }) => {
  await app.open(await backend.signUp());
  await app.openTab('Customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await app.capture('customers-empty');

  await pressButton(page, 'Add customer');
  await page.getByLabel('E-mail', { exact: true }).fill('reception');
  await pressButton(page, 'Save customer');
  await app.capture('customer-form-errors');

  await page.getByLabel('Name', { exact: true }).fill('Harbour Bakery');
  await page.getByLabel('E-mail', { exact: true }).clear();
  await pressButton(page, 'Save customer');
  await pressButton(page, 'Harbour Bakery added');
  await pressButton(page, /^Harbour Bakery,/);
  await app.capture('customer-detail-empty');
});

test('long customer names', async ({ app, backend, page }) => {
  await app.open(await createLongNamesAccount(backend));
  await app.openTab('Customers');
  await expect(page.getByText('1 activated')).toBeVisible();
  await app.capture('customers-long-names');

  await pressButton(page, /^The Royal/);
  await app.capture('customer-long-names', { height: 900 });
});

test('customers error', async ({ app, demo, page }) => {
  await app.failRequests('GET /customers');
  await app.open(demo);
  await app.openTab('Customers');
  await expect(page.getByText('Could not load customers')).toBeVisible();
  await app.capture('customers-error');
});
