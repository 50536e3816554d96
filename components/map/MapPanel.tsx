import type { PropsWithChildren } from 'react';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

/** A card that rises over the map. */
export function MapPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      exiting={FadeOutDown.duration(150)}
      style={styles.panel}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.panel,
    backgroundColor: palette.card,
    boxShadow: palette.floatingShadow,
  },
}));
