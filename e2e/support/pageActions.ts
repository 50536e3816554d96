import type { Page } from '@playwright/test';

/** A row's accessible name continues with its subtitle, so `namePrefix` is only the start. */
export function pressButtonByPrefix(page: Page, namePrefix: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the first customer or trap that the Customers tab finds for `text`. */
export async function openSearchResult(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('searchbox').fill(text);
  await page
    .getByRole('button', { name: new RegExp(`^${text}`) })
    .first()
    .click();
}
