import path from 'node:path';
import type { Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

/** Waits for the preview to print a document, and saves it as screenshots/<name>.pdf. */
export async function savePrintedDocument(page: Page, name: string) {
  const html = await page
    .locator('#print-frame')
    .evaluate(async (frame: HTMLIFrameElement) => {
      frame.remove();
      return (await fetch(frame.src)).text();
    });
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  await documentPage.pdf({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}.pdf`),
    preferCSSPageSize: true,
  });
  await documentPage.close();
}
