import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, usePalette } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import { AppText, getForegroundColor, type ForegroundColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** For when `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const foregroundColors: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'brand',
  outline: 'brand',
  text: 'brand',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = foregroundColors[variant];
  const isCompact = variant === 'outline' || variant === 'text';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={getForegroundColor(palette, color)} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'rowTitle'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.tones.brand.fill },
  outline: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
  },
  text: { paddingHorizontal: 0 },
  danger: { backgroundColor: palette.tones.danger.fill },
  label: { flexShrink: 1, textAlign: 'center' },
}));
