import { StyleSheet, View } from 'react-native';

import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import { Icon } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import { brandColors, radii } from '@/theme';
import type { TrapState } from '@/types/api';

interface PinBadgeProps {
  state: TrapState;
}

const PIN_SIZE = 36;

/** A trap's map pin, for lists. */
export function PinBadge({ state }: PinBadgeProps) {
  const palette = usePalette();
  const { tone, icon } = trapStateAppearance[state];

  return (
    <View
      testID={`pin-${state}`}
      style={[styles.pin, { backgroundColor: palette.tones[tone].solid }]}
    >
      <Icon name={icon} size={PIN_SIZE / 2} style={styles.glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  glyph: { color: brandColors.white },
});
