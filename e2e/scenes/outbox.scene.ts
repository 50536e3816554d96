import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function saveDueVisit(page: Page, note: string) {
  await page.getByRole('tab', { name: /^Service due/ }).click();
  await page
    .getByRole('button', { name: /^New visit/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill(note);
  await page.getByRole('button', { name: /^Save visit/ }).click();
}

test('offline', async ({ app, demo, page }) => {
  await app.open(demo);
  await expect(
    page.getByRole('tab', { name: /^Service due · / })
  ).toBeVisible();
  await app.setOnline(false);
  await page.getByRole('button', { name: 'Confirm F-04' }).click();
  await expect(page.getByText('1 waiting')).toBeVisible();
  await app.capture('outbox-banner');

  await saveDueVisit(page, 'Gap under the loading door sealed with mesh.');
  await page.getByRole('button', { name: /^Visit saved/ }).click();
  await page.getByRole('button', { name: /2 waiting$/ }).click();
  await expect(page.getByText('Waiting · 2')).toBeVisible();
  await app.capture('outbox-waiting');

  await app.setOnline(true);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await app.capture('outbox-empty');
});

test('not sent', async ({ app, demo, page }) => {
  await page.route('**/visits', route =>
    route.request().method() === 'POST'
      ? route.continue({
          postData: {
            ...route.request().postDataJSON(),
            at: '2099-01-01T00:00:00Z',
          },
        })
      : route.fallback()
  );
  await page.route('**/confirm', route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal', message: 'injected' },
    })
  );
  await app.open(demo);
  await saveDueVisit(page, 'Fresh droppings behind the flour silo.');
  await expect(page.getByText('1 not sent')).toBeVisible();
  await page.getByRole('tab', { name: /^Open/ }).click();
  await page.getByRole('button', { name: 'Confirm G-04' }).click();
  await expect(page.getByText(/was not sent$/)).toBeHidden();
  await app.capture('outbox-attention');

  await page.getByRole('button', { name: /1 not sent$/ }).click();
  await expect(page.getByText('Could not send yet')).toBeVisible();
  await app.capture('outbox-not-sent');
});
