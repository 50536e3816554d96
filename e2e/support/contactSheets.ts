import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { SCREENSHOT_DIRECTORY } from './paths';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const IMAGES_PER_SHEET = 4;

function listScreenshots(modifiedSince: number): string[] {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  return readdirSync(SCREENSHOT_DIRECTORY)
    .filter(name => name.endsWith('.png'))
    .map(name => path.join(SCREENSHOT_DIRECTORY, name))
    .map(filePath => ({ filePath, modifiedAt: statSync(filePath).mtimeMs }))
    .filter(({ modifiedAt }) => modifiedAt >= modifiedSince)
    .sort((first, second) => first.modifiedAt - second.modifiedAt)
    .map(({ filePath }) => filePath);
}

function buildSheetHtml(filePaths: string[]): string {
  const figures = filePaths.map(
    filePath => `<figure style="margin: 0">
      <figcaption>${path.basename(filePath, '.png')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
    </figure>`
  );
  return `<body style="display: inline-flex; gap: 12px; margin: 0; padding: 12px; background: #cbd5e1; font: 14px/24px sans-serif">${figures.join('')}</body>`;
}

/** Arranges the screenshots taken since `startedAt` side by side, for review. */
export async function writeContactSheets(startedAt: number) {
  const filePaths = listScreenshots(startedAt);
  if (filePaths.length === 0) return;
  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: 1920, height: 1080 },
  });
  for (let index = 0; index * IMAGES_PER_SHEET < filePaths.length; index += 1) {
    const sheetFilePaths = filePaths.slice(
      index * IMAGES_PER_SHEET,
      (index + 1) * IMAGES_PER_SHEET
    );
    const sheetPath = path.join(SHEET_DIRECTORY, `${index + 1}.png`);
    await page.setContent(buildSheetHtml(sheetFilePaths));
    await page.locator('body').screenshot({ path: sheetPath });
    const names = sheetFilePaths.map(filePath =>
      path.basename(filePath, '.png')
    );
    console.log(`${path.relative('', sheetPath)}: ${names.join(', ')}`);
  }
  await browser.close();
}
