import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';

import { getForegroundColor, type ForegroundColor } from './AppText';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
  style,
}: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(palette, color)}
      style={style}
    />
  );
}
