export type ColorScheme = 'light' | 'dark';

/** What a colour means. `brand` is for anything that carries no status. */
export type Tone =
  'brand' | 'success' | 'danger' | 'warning' | 'info' | 'muted';

interface ToneColors {
  /** Text and icons on `fill`, on a card or on the page. */
  text: string;
  fill: string;
  /** Pins, stripes and gauges. The same in both schemes, except for `brand`. */
  solid: string;
}

export interface Palette {
  primary: string;
  onPrimary: string;
  page: string;
  card: string;
  muted: string;
  /** A surface that stands out from a tinted track. */
  raised: string;
  textPrimary: string;
  textSecondary: string;
  textTertiary: string;
  border: string;
  /** The outline of an unchecked control, at 3:1 or more against a card. */
  controlBorder: string;
  backdrop: string;
  cardShadow: string;
  floatingShadow: string;
  tones: Record<Tone, ToneColors>;
}

/** Colours that do not follow the scheme: the logo, navy panels and print. */
export const brandColors = {
  navy: '#182d49',
  gold: '#e9ad14',
  sky: '#4a9eda',
  plum: '#8b4a9c',
  white: '#ffffff',
  onNavySecondary: '#c8d8e8',
  onNavyBorder: '#30486a',
};

const light: Palette = {
  primary: brandColors.navy,
  onPrimary: '#ffffff',
  page: '#f8fafc',
  card: '#ffffff',
  muted: '#f3f4f6',
  raised: '#ffffff',
  textPrimary: '#121212',
  textSecondary: '#374151',
  textTertiary: '#5b6472',
  border: '#e5e7eb',
  controlBorder: '#6b7280',
  backdrop: 'rgba(11, 18, 30, 0.55)',
  cardShadow: '0 1px 3px rgba(24, 45, 73, 0.06)',
  floatingShadow: '0 4px 16px rgba(11, 18, 30, 0.18)',
  tones: {
    brand: { text: brandColors.navy, fill: '#e8edf3', solid: brandColors.navy },
    success: { text: '#047857', fill: '#d1fae5', solid: '#059669' },
    danger: { text: '#b91c1c', fill: '#fee2e2', solid: '#dc2626' },
    warning: { text: '#92400e', fill: '#fef3c7', solid: '#f59e0b' },
    info: { text: '#1e40af', fill: '#e0e7ff', solid: '#2563eb' },
    muted: { text: '#374151', fill: '#eceff3', solid: '#6b7280' },
  },
};

const dark: Palette = {
  primary: brandColors.sky,
  onPrimary: '#0b121e',
  page: '#0b121e',
  card: '#111925',
  muted: '#1d2a3c',
  raised: '#111925',
  textPrimary: '#f1f5f9',
  textSecondary: '#c8d8e8',
  textTertiary: '#abbfcd',
  border: '#263548',
  controlBorder: '#abbfcd',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
  tones: {
    brand: { text: '#7db9f0', fill: '#1a3352', solid: brandColors.sky },
    success: { text: '#34d399', fill: '#062a1a', solid: '#059669' },
    danger: { text: '#f87171', fill: '#3b1219', solid: '#dc2626' },
    warning: { text: '#f0c04a', fill: '#2d2200', solid: '#f59e0b' },
    info: { text: '#60a5fa', fill: '#1a3352', solid: '#2563eb' },
    muted: { text: '#c8d8e8', fill: '#263548', solid: '#6b7280' },
  },
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
