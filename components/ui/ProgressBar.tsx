import { View } from 'react-native';

import { createThemedStyles, usePalette } from '@/contexts/ThemeContext';
import { radii, type Tone } from '@/theme';

interface ProgressBarProps {
  percent: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  percent,
  accessibilityLabel,
  tone = 'brand',
}: ProgressBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: palette.tones[tone].solid },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: palette.muted,
    overflow: 'hidden',
  },
  fill: { height: '100%', minWidth: 6, borderRadius: radii.pill },
}));
