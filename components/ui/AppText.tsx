import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import {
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
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: getForegroundColor(palette, color) },
        style,
      ]}
      {...textProps}
    />
  );
}
