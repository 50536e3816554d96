import { StyleSheet } from 'react-native';

import { Icon, Touchable, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface InputButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** An icon button for the `trailing` position of an `InputBox`. */
export function InputButton({
  icon,
  accessibilityLabel,
  onPress,
}: InputButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.md,
  },
});
