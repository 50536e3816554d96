import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** False when the children are rows that bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
    boxShadow: palette.cardShadow,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
