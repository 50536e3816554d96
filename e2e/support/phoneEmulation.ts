import type { Page } from '@playwright/test';
import { z } from 'zod';

import { TEXT_SCALE_KEY } from '../../dev/adapters/previewSettings';

const { SAFE_AREA, TEXT_SCALE } = z
  .object({
    SAFE_AREA: z.enum(['iphone', 'android']).optional(),
    TEXT_SCALE: z.coerce.number().min(1).max(3).optional(),
  })
  .parse(process.env);

const INSETS = {
  /** Dynamic Island and home indicator. */
  iphone: { top: 59, bottom: 34 },
  /** Status bar and three-button navigation. */
  android: { top: 24, bottom: 48 },
};

/** Keeps the screenshots of an emulation apart from the plain ones. */
export const EMULATION_SUFFIX = [
  SAFE_AREA ? `.${SAFE_AREA}` : '',
  TEXT_SCALE ? `.text${TEXT_SCALE}x` : '',
].join('');

/** Applies the `SAFE_AREA` and `TEXT_SCALE` variables. Call it before the page loads. */
export async function emulatePhone(page: Page) {
  if (SAFE_AREA) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS[SAFE_AREA],
    });
  }
  if (TEXT_SCALE) {
    await page.addInitScript(
      ({ key, value }) => localStorage.setItem(key, value),
      { key: TEXT_SCALE_KEY, value: String(TEXT_SCALE) }
    );
  }
}
