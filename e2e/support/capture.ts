import path from 'node:path';
import type { Page } from '@playwright/test';
import { z } from 'zod';

import { SCREENSHOT_DIRECTORY } from './paths';
import { EMULATION_SUFFIX } from './phoneEmulation';

const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 640 },
};

// Lists and gauges measure themselves again after a resize.
const LAYOUT_DELAY_MS = 250;

const { THEME, WIDTH } = z
  .object({
    THEME: z.enum(['light', 'dark']).optional(),
    WIDTH: z.enum(['390', '320']).optional(),
  })
  .parse(process.env);
const themes = THEME ? [THEME] : (['light', 'dark'] as const);
const viewports = WIDTH ? [VIEWPORTS[WIDTH]] : Object.values(VIEWPORTS);

export interface CaptureOptions {
  /** A taller viewport, to show a scrolling screen whole. */
  height?: number;
}

/** Writes screenshots/<name>.<width>.<theme>.png for each selected variant. */
export async function captureVariants(
  page: Page,
  name: string,
  { height }: CaptureOptions = {}
) {
  for (const viewport of viewports) {
    await page.setViewportSize({
      ...viewport,
      height: height ?? viewport.height,
    });
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(
          SCREENSHOT_DIRECTORY,
          `${name}.${viewport.width}.${colorScheme}${EMULATION_SUFFIX}.png`
        ),
      });
    }
  }
  await page.setViewportSize(VIEWPORTS['390']);
  await page.emulateMedia({ colorScheme: 'light' });
}
