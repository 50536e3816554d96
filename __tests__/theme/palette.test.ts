import { brandColors, palettes, type Palette } from '@/theme';

type ColorPair = [name: string, foreground: string, background: string];

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The relative luminance of a `#rrggbb` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const ratio =
    (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function findPairsBelow(minContrast: number, pairs: ColorPair[]): string[] {
  return pairs
    .filter(([, ...colors]) => !(getContrast(...colors) >= minContrast))
    .map(([name]) => name);
}

function combineColors(
  foregrounds: Record<string, string>,
  backgrounds: Record<string, string>
): ColorPair[] {
  return Object.entries(foregrounds).flatMap(([foregroundName, foreground]) =>
    Object.entries(backgrounds).map(
      ([backgroundName, background]): ColorPair => [
        `${foregroundName} on ${backgroundName}`,
        foreground,
        background,
      ]
    )
  );
}

function getToneColors({ tones }: Palette, role: 'text' | 'fill') {
  return Object.fromEntries(
    Object.entries(tones).map(([tone, colors]) => [
      `${tone}.${role}`,
      colors[role],
    ])
  );
}

it('measures black on white as 21:1', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

it('has 4.5:1 for text on the colours that no scheme changes', () => {
  const { navy, white, gold, onNavySecondary } = brandColors;
  const pairs = [
    ...combineColors({ white, gold, onNavySecondary }, { navy }),
    ...combineColors({ white }, { badge: palettes.light.tones.danger.solid }),
  ];

  expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const { page, card, muted, raised, primary, onPrimary } = palette;
  const { textPrimary, textSecondary, textTertiary, controlBorder } = palette;
  const surfaces = { page, card, muted, raised };
  const toneTexts = getToneColors(palette, 'text');

  it('has 4.5:1 for plain text on every surface and fill', () => {
    const pairs = combineColors(
      { textPrimary, textSecondary, textTertiary },
      { ...surfaces, ...getToneColors(palette, 'fill') }
    );

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('has 4.5:1 for the text of a tone on every surface and on its fill', () => {
    const pairs = Object.entries(palette.tones).flatMap(
      ([tone, { text, fill }]) =>
        combineColors({ [tone]: text }, { ...surfaces, fill })
    );

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('has 4.5:1 for text on buttons and toasts', () => {
    const pairs = combineColors({ onPrimary }, { primary, ...toneTexts });

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  it('has 3:1 for the outline of a control on every surface', () => {
    const pairs = combineColors({ controlBorder, primary }, surfaces);

    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, pairs)).toEqual([]);
  });
});
