import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.card,
    backgroundColor: palette.tones.brand.fill,
  },
  target: { flex: 1, paddingVertical: spacing.xs, paddingHorizontal: 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 1,
  },
  selected: { backgroundColor: palette.raised, boxShadow: palette.cardShadow },
  label: { textAlign: 'center' },
}));
