import { PAGE_CONTENT_PX } from '@/theme/page';
import { brandColors, palettes } from '@/theme/palette';
import { markup } from '@/utils/html';

const { navy, gold, white, onNavySecondary } = brandColors;
const { textPrimary, textSecondary, textTertiary, border, page, tones } =
  palettes.light;

/** The phone's own typeface: a print starts without waiting for a web font. */
export const FONT_FAMILY = 'Inter, -apple-system, Roboto, sans-serif';
export const LINE_HEIGHT_PX = 14;
/** A table row's height without its lines of text. */
export const ROW_PADDING_PX = 9;

// The body's fixed width makes iOS, which shrinks to fit, print at Android's scale.
export const documentStyles = markup`
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { width: ${PAGE_CONTENT_PX.width}px; color: ${textPrimary}; overflow-wrap: anywhere; text-rendering: geometricPrecision;
    font: 10.5px/${LINE_HEIGHT_PX}px ${FONT_FAMILY}; }
  b { font-weight: 600; }
  svg { display: block; }

  header { padding: 20px 24px 22px; border-radius: 12px; background: ${navy}; color: ${white}; }
  header .company { display: flex; align-items: center; gap: 8px; font-size: 12px; font-weight: 600; }
  header .company svg { flex: none; }
  header .label { margin-top: 18px; color: ${gold}; font-size: 10px; }
  h1 { margin-top: 3px; font-size: 24px; line-height: 29px; font-weight: 800; letter-spacing: -0.4px; }
  header .subtitle { margin-top: 4px; color: ${onNavySecondary}; font-size: 11.5px; line-height: 16px; }
  .facts { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 10px 24px; padding: 14px 24px; }
  .facts dd { margin-top: 2px; font-weight: 600; }

  .label, th, dt { color: ${textTertiary}; font-size: 8.5px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
  h2 { margin-bottom: 8px; color: ${navy}; font-size: 15px; line-height: 20px; font-weight: 700; break-after: avoid; }
  h2 small { margin-left: 6px; color: ${textTertiary}; font-size: 10.5px; font-weight: 400; }
  section { margin-top: 22px; }
  .unbroken, tr, figure { break-inside: avoid; }
  .new-page { break-before: page; }
  .columns { display: flex; gap: 28px; }
  .columns > * { flex: 1; min-width: 0; }
  .muted { color: ${textTertiary}; }
  .user-text { white-space: pre-wrap; }
  .box { padding: 10px 14px; border: 1px solid ${border}; border-radius: 8px; background: ${page}; }
  .warning { margin-bottom: 14px; border: 0; background: ${tones.danger.fill}; color: ${tones.danger.text}; }
  .tag { padding: 1px 5px; border-radius: 4px; background: ${tones.muted.fill}; color: ${textSecondary};
    font-size: 8.5px; font-weight: 700; white-space: nowrap; }

  .figures { display: flex; gap: 8px; }
  .figures .box { flex: 1 1 0; padding: 11px 12px; white-space: nowrap; }
  .figures b { display: block; color: ${navy}; font-size: 22px; line-height: 27px; font-weight: 800; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: ${(ROW_PADDING_PX - 1) / 2}px 6px; text-align: left; vertical-align: top; }
  th { background: ${tones.brand.fill}; color: ${navy}; white-space: nowrap; }
  th:first-child { border-radius: 4px 0 0 4px; }
  th:last-child { border-radius: 0 4px 4px 0; }
  td { border-bottom: 1px solid ${border}; }
  .numeric { text-align: right; font-variant-numeric: tabular-nums; }

  figure { margin-bottom: 10px; }
  .legend { display: flex; flex-wrap: wrap; gap: 4px 16px; margin-top: 6px; color: ${textSecondary}; font-size: 9.5px; }
  .legend span { display: flex; align-items: center; gap: 5px; }
  .signature { margin-top: 44px; padding-top: 4px; border-top: 1px solid ${textTertiary}; }
  .definitions { color: ${textSecondary}; font-size: 9.5px; }
  .definitions p + p { margin-top: 3px; }
`;
