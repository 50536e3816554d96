import type { Theme } from '@react-navigation/native';

import { fontFamilies, palettes, type ColorScheme } from '@/theme';

export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const palette = palettes[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: palette.primary,
      background: palette.page,
      card: palette.card,
      text: palette.textPrimary,
      border: palette.border,
      notification: palette.tones.danger.solid,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}
