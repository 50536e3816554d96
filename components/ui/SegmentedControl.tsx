import { Platform, View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import { AppText, CompactTextScope } from './AppText';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** VoiceOver knows a tab only by the `tabbar` role of its parent, which Android rejects. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View accessibilityRole={TAB_LIST_ROLE} style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.target, isLargeText ? styles.fitted : styles.equal]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <CompactTextScope>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  style={styles.label}
                >
                  {label}
                </AppText>
              </CompactTextScope>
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
    flexWrap: 'wrap',
    paddingHorizontal: 2,
    borderRadius: radii.card,
    backgroundColor: palette.tones.brand.fill,
  },
  target: { paddingVertical: spacing.xs, paddingHorizontal: 2 },
  equal: { flex: 1 },
  fitted: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 1,
  },
  selected: { backgroundColor: palette.raised, boxShadow: palette.cardShadow },
  label: { textAlign: 'center' },
}));
