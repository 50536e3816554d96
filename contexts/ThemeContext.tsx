import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type ColorScheme, type Palette } from '@/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useThemeScheme()];
}

/** Builds both schemes' style sheets once and returns a hook for the active one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeScheme()];
  };
}
