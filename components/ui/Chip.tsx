import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** A selected checkbox or radio shows a checkmark in place of `icon`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  style,
}: ChipProps) {
  const styles = useStyles();
  const isCheckable = role !== 'button';
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  const leadingIcon = isCheckable && isSelected ? 'checkmark' : icon;

  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <AppText
        variant="detailStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** Lays out chips in a line that wraps. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
