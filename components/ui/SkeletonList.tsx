import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import { Card } from './Card';

interface SkeletonListProps {
  rowCount?: number;
}

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function SkeletonList({ rowCount = 5 }: SkeletonListProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      style={[styles.list, !isMotionReduced && pulseAnimation]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.block, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
  block: {
    borderRadius: radii.badge,
    backgroundColor: palette.tones.muted.fill,
  },
  tile: { width: 40, height: 40, borderRadius: radii.control },
  title: { width: '45%', height: 14 },
  subtitle: { width: '75%', height: 11 },
}));
