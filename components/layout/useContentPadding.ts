import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The gutters of scrolling content, whose end stays clear of the home indicator. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: spacing.lg,
      paddingBottom: bottom + spacing.lg,
    }),
    [bottom]
  );
}
