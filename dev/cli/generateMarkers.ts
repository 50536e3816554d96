// Draws assets/markers/ and writes the module that requires each image.
import { readFile, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import glyphCodes from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import { getLaunchOptions } from '@/e2e/support/chromium';
import { brandColors, palettes } from '@/theme/palette';
import {
  CLUSTER_IMAGE_COUNTS,
  CLUSTER_STATES,
  formatClusterCount,
} from '@/utils/map/clusterAppearance';

import { runMain } from './runMain';

interface MarkerDrawing {
  name: string;
  size: number;
  svg: string;
}

const OUTPUT_DIRECTORY = 'assets/markers';
const SCALES = [1, 2, 3];
const FONT_PATHS = {
  Ionicons:
    require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  Inter: 'assets/fonts/Inter-Bold.ttf',
};

function drawDisc(
  radius: number,
  fill: string,
  stroke: string,
  strokeWidth: number
): string {
  return `<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" style="filter: drop-shadow(0 1px 1.5px rgb(0 0 0 / 45%))"/>`;
}

function drawText(
  text: string,
  font: keyof typeof FONT_PATHS,
  size: number,
  attributes = ''
): string {
  return `<text font-family="${font}" font-size="${size}" fill="${brandColors.white}" text-anchor="middle" dominant-baseline="central" ${attributes}>${text}</text>`;
}

function drawGlyph(icon: keyof typeof glyphCodes, size: number): string {
  return drawText(
    `&#${glyphCodes[icon]};`,
    'Ionicons',
    size,
    `stroke="${brandColors.white}" stroke-width="${size / 40}"`
  );
}

const pinDrawings = Object.entries(trapStateAppearance).flatMap(
  ([state, { tone, icon }]): MarkerDrawing[] => {
    const color = palettes.light.tones[tone].solid;
    const halo = `<circle r="32" fill="${color}" opacity="0.35"/>`;
    return [
      {
        name: `pin_${state}`,
        size: 48,
        svg: drawDisc(16, color, brandColors.white, 2) + drawGlyph(icon, 17),
      },
      {
        name: `pin_${state}_selected`,
        size: 64,
        svg:
          halo +
          drawDisc(21, color, brandColors.white, 3) +
          drawGlyph(icon, 22),
      },
    ];
  }
);

// A cluster that needs attention also gets its state's glyph, so that colour is not the only cue.
const clusterDrawings = CLUSTER_STATES.flatMap(state => {
  const { tone, icon } = trapStateAppearance[state];
  const ringColor = palettes.dark.tones[tone].text;
  const stateBadge =
    state === 'ok'
      ? ''
      : `<g transform="translate(16 -16)">${drawDisc(8.5, palettes.light.tones[tone].solid, brandColors.white, 1.5)}${drawGlyph(icon, 10)}</g>`;

  return CLUSTER_IMAGE_COUNTS.map((count): MarkerDrawing => {
    const label = formatClusterCount(count);
    return {
      name: `cluster_${state}_${count}`,
      size: 56,
      svg:
        drawDisc(19.5, brandColors.navy, ringColor, 3.5) +
        drawText(label, 'Inter', label.length > 3 ? 11.5 : 14) +
        stateBadge,
    };
  });
});

const drawings = [...pinDrawings, ...clusterDrawings];

async function createPageHtml(): Promise<string> {
  const fontFaces = await Promise.all(
    Object.entries(FONT_PATHS).map(
      async ([family, path]) =>
        `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${await readFile(path, 'base64')}); }`
    )
  );
  const images = drawings.map(
    ({ name, size, svg }) =>
      `<svg id="${name}" width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${svg}</svg>`
  );
  return `<style>${fontFaces.join('')} svg { float: left; margin: 4px; }</style>${images.join('')}`;
}

async function writeImageModule(): Promise<void> {
  const entries = drawings.map(
    ({ name, size }) =>
      `  ${name}: { size: ${size}, source: require('./${name}.png') },\n`
  );
  await writeFile(
    `${OUTPUT_DIRECTORY}/images.generated.ts`,
    `// Written by \`npm run generate:markers\`.\nimport type { MarkerImage } from '@/types/map';\n\nexport const markerImages: Record<string, MarkerImage> = {\n${entries.join('')}};\n`
  );
}

async function generateMarkers(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const scale of SCALES) {
    const page = await browser.newPage({ deviceScaleFactor: scale });
    await page.setContent(await createPageHtml());
    const suffix = scale === 1 ? '' : `@${scale}x`;
    for (const { name } of drawings) {
      await page.locator(`#${name}`).screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}${suffix}.png`,
        omitBackground: true,
      });
    }
  }
  await browser.close();
  await writeImageModule();
}

runMain(generateMarkers);
