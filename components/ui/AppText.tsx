import { createContext, useContext, type PropsWithChildren } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  type Palette,
  type TextVariant,
  type Tone,
} from '@/theme';

export type ForegroundColor =
  Tone | 'textPrimary' | 'textSecondary' | 'textTertiary' | 'onPrimary';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
}

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size in a part that does not scroll, which would otherwise crowd out the content. */
export function CompactTextScope({ children }: PropsWithChildren) {
  return (
    <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

export function getForegroundColor(
  palette: Palette,
  color: ForegroundColor
): string {
  switch (color) {
    case 'textPrimary':
    case 'textSecondary':
    case 'textTertiary':
    case 'onPrimary':
      return palette[color];
    default:
      return palette.tones[color].text;
  }
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  numberOfLines,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  // Larger text gets more lines, so that it is cut at about the same word.
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  const lineFactor = Math.max(1, Math.round(fontScale));
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && numberOfLines * lineFactor}
      style={[
        textVariants[variant],
        { color: getForegroundColor(palette, color) },
        style,
      ]}
      {...textProps}
    />
  );
}
