import { View } from 'react-native';

import { FieldFrame } from '@/components/forms';
import { Icon, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';
import type { TrapTypeIcon } from '@/types/api';

import { trapTypeIcons } from './trapTypeIcons';

interface TrapTypeIconPickerProps {
  value: TrapTypeIcon;
  onChange: (icon: TrapTypeIcon) => void;
}

const ICON_LABELS: [TrapTypeIcon, string][] = [
  ['snap', 'Snap'],
  ['gas', 'Gas'],
  ['electric', 'Electric'],
  ['multi_catch', 'Multi-catch'],
  ['cage', 'Cage'],
  ['sewer', 'Sewer'],
  ['bait_station', 'Bait'],
  ['insect', 'Insect'],
  ['glue', 'Glue'],
  ['other', 'Other'],
];

export function TrapTypeIconPicker({
  value,
  onChange,
}: TrapTypeIconPickerProps) {
  const styles = useStyles();
  return (
    <FieldFrame label="Icon">
      <View role="radiogroup" style={styles.grid}>
        {ICON_LABELS.map(([icon, label]) => (
          <Touchable
            key={icon}
            role="radio"
            accessibilityLabel={`${label} icon`}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.selected]}
          >
            <Icon
              name={trapTypeIcons[icon]}
              size={22}
              color={icon === value ? 'onPrimary' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    // Five to a line.
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
