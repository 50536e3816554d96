import type { Page } from '@playwright/test';

/** A row's accessible name continues with its subtitle, so `namePrefix` is only the start. */
export function pressButton(page: Page, namePrefix: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
