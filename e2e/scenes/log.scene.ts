import type { Page } from '@playwright/test';

import { MAX_PDF_ROW_COUNT } from '@/config/limits';
import { createTraps } from '@/dev/backend/trapBatches';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { pressButton } from '../support/pageActions';
import { savePrintedDocument } from '../support/printedDocument';

function waitForRows(page: Page) {
  return expect(page.getByTestId('log-entry').first()).toBeVisible();
}

test('log filters and export', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Log');
  await waitForRows(page);
  await app.capture('log');

  await pressButton(page, 'Filter by customer');
  await app.capture('log-filter-customer');
  await page.getByRole('radio', { name: 'Harbour Bakery' }).click();
  await pressButton(page, 'Filter by type');
  await page.getByRole('checkbox', { name: 'Notes' }).click();
  await app.capture('log-filter-type');
  await pressButton(page, 'Close');
  await pressButton(page, 'Filter by date');
  await app.capture('log-filter-date');
  await page.getByRole('radio', { name: 'Last 12 months' }).click();
  await waitForRows(page);
  await app.capture('log-filtered');

  await pressButton(page, 'Export');
  await app.capture('log-export');
  await pressButton(page, /^PDF/);
  await savePrintedDocument(page, 'log');

  await app.stallRequests('GET /log/export');
  await pressButton(page, 'Export');
  await pressButton(page, /^CSV/);
  await app.capture('log-export-progress');
  await pressButton(page, 'Cancel');

  await app.failRequests('GET /log');
  await pressButton(page, /^CSV/);
  await expect(page.getByText('Nothing was exported')).toBeVisible();
  await app.capture('log-export-error');

  await app.restoreRequests();
  await pressButton(page, 'Close');
  await app.setOnline(false);
  await pressButton(page, /^Clear date filter/);
  await pressButton(page, 'Export');
  await app.capture('log-offline');
});

test('log without entries', async ({ app, backend, page }) => {
  await app.open(await backend.signUp());
  await app.openTab('Log');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await app.capture('log-empty');

  await app.failRequests('GET /log');
  await pressButton(page, 'Filter by date');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('Could not load the log')).toBeVisible();
  await app.capture('log-error');

  await app.restoreRequests();
  await pressButton(page, 'Retry');
  await expect(page.getByText('No entries match')).toBeVisible();
  await app.capture('log-no-match');
});

test('log with long names', async ({ app, backend, page }) => {
  await app.open(await createLongNamesAccount(backend));
  await app.openTab('Log');
  await pressButton(page, 'Filter by site');
  await page.getByRole('radio').click();
  await waitForRows(page);
  await app.capture('log-long-names');

  await pressButton(page, 'Export');
  await pressButton(page, /^PDF/);
  await savePrintedDocument(page, 'log-long-names');
});

test('log of all customers', async ({ app, demo, page }) => {
  await app.stallRequests('GET /log');
  await app.open(demo);
  await app.openTab('Log');
  await app.capture('log-loading');

  await app.restoreRequests();
  await pressButton(page, 'Filter by date');
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await pressButton(page, 'Export');
  await pressButton(page, /^PDF/);
  await savePrintedDocument(page, 'log-all-customers');

  await pressButton(page, 'Filter by trap');
  await app.capture('log-filter-trap');
  await pressButton(page, 'Close');

  await createTraps(
    demo,
    (await demo.createCustomer({ name: 'Depot' })).id,
    MAX_PDF_ROW_COUNT
  );
  await pressButton(page, 'Export');
  await pressButton(page, /^PDF/);
  await expect(page.getByText('Too many entries for a PDF')).toBeVisible();
  await app.capture('log-export-limit');
});
