import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'secondary' | 'floating';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon
        name={icon}
        size={24}
        color={variant === 'primary' ? 'onPrimary' : 'brand'}
      />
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
