import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/theme';

/** True when the phone's text size leaves no room for texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
