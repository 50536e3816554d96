import path from 'node:path';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '@/e2e/support/chromium';
import { logoShape } from '@/theme/logoShape';
import { brandColors } from '@/theme/palette';

import { runMain } from './runMain';
import { ROOT_DIRECTORY } from '../backend/paths';

interface Icon {
  name: string;
  size: number;
  /** The shield's share of the image's side. */
  scale: number;
  background?: string;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to a circle of 61% of its side, and the splash
// icon to one of 67%.
const ICONS: Icon[] = [
  { name: 'icon', size: 1024, scale: 0.68, background: brandColors.navy },
  { name: 'adaptive-icon', size: 1024, scale: 0.46 },
  { name: 'monochrome-icon', size: 1024, scale: 0.46, isMonochrome: true },
  { name: 'notification-icon', size: 96, scale: 1, isMonochrome: true },
  { name: 'splash-icon', size: 1024, scale: 0.6 },
];

function buildIconHtml({ scale, background, isMonochrome }: Icon): string {
  const { viewBox, strokeWidth, shieldPath, signalPath, dot } = logoShape;
  const accent = isMonochrome ? brandColors.white : brandColors.gold;
  return `<body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background ?? 'none'}">
    <svg width="${scale * 100}%" viewBox="${viewBox}" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${shieldPath}" stroke="${accent}"/>
      <path d="${signalPath}" stroke="${brandColors.white}"/>
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${accent}"/>
    </svg>
  </body>`;
}

runMain(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, `assets/images/${icon.name}.png`),
      omitBackground: !icon.background,
    });
  }
  await browser.close();
});
