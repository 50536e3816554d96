import { StyleSheet, View } from 'react-native';

import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import { Icon } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import { brandColors, radii } from '@/theme';
import type { TrapState } from '@/types/api';

interface PinBadgeProps {
  state: TrapState;
  size?: number;
}

/** A trap's map pin, for lists. */
export function PinBadge({ state, size = 36 }: PinBadgeProps) {
  const palette = usePalette();
  const { tone, icon } = trapStateAppearance[state];

  return (
    <View
      testID={`pin-${state}`}
      style={[
        styles.pin,
        {
          width: size,
          height: size,
          backgroundColor: palette.tones[tone].solid,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} style={styles.glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  glyph: { color: brandColors.white },
});
