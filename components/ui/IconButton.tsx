import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, usePalette } from '@/contexts/ThemeContext';
import { radii } from '@/theme';

import { getForegroundColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'secondary' | 'floating';
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isLoading = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = variant === 'primary' ? 'onPrimary' : 'brand';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={getForegroundColor(palette, color)} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.tones.brand.fill },
  floating: {
    backgroundColor: palette.card,
    borderRadius: radii.pill,
    boxShadow: palette.floatingShadow,
  },
}));
