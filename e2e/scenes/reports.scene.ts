import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';
import { openSearchResult, pressButton } from '../support/pageActions';
import { savePrintedDocument } from '../support/printedDocument';

async function openReport(page: Page, customerName: string) {
  await openSearchResult(page, customerName);
  await pressButton(page, 'Report');
  await expect(page.getByText('Activity by month')).toBeVisible();
}

/** Irregular rows of 20 traps, about 8 metres apart. */
function getWarehousePosition(index: number) {
  return {
    lat:
      51.45 + Math.floor(index / 20) * 0.00009 + Math.sin(index * 7) * 0.00003,
    lng: -2.6 + (index % 20) * 0.00011 + Math.cos(index * 3) * 0.00004,
  };
}

test('customer and visit reports', async ({ app, demo, page }) => {
  await app.open(demo);
  await openReport(page, 'Harbour Bakery');
  await app.capture('report', { height: 1050 });
  await pressButton(page, 'Share PDF');
  await savePrintedDocument(page, 'report');

  await app.failRequests('GET /customers/');
  await pressButton(page, /^Period/);
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByText('Could not load the report')).toBeVisible();
  await app.capture('report-error');

  await app.restoreRequests();
  await pressButton(page, 'Back');
  await pressButton(page, 'Log');
  await page
    .getByRole('button', { name: /^Visit,/ })
    .first()
    .click();
  await pressButton(page, 'Share service report');
  await savePrintedDocument(page, 'visit-report');
  await app.capture('visit-share');
});

for (const trapCount of [3, 300]) {
  test(`report with ${trapCount} traps`, async ({ app, backend, page }) => {
    const account = await createLongNamesAccount(backend);
    const { customer, site, trap } = account;
    await account.api.put(
      `/traps/${trap.id}/position`,
      getWarehousePosition(0)
    );
    for (let index = 1; index < trapCount; index++) {
      const hardwareId = `W${index}`;
      await account.api.post('/traps', {
        customerId: customer.id,
        siteId: site.id,
        typeId: trap.typeId,
        label: `W-${index}`,
        hardwareId,
        locationNote: `Aisle ${Math.ceil(index / 20)}, bay ${index % 20}`,
        ...getWarehousePosition(index),
      });
      if (index % 17 === 0) await account.postEvent({ hardwareId });
    }

    await app.open(account);
    await openReport(page, 'The Royal');
    await pressButton(page, 'Share PDF');
    await savePrintedDocument(page, `report-${trapCount}-traps`);
  });
}
