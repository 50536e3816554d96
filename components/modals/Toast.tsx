import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  CompactTextScope,
  Icon,
  Touchable,
  type IconName,
} from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import { radii, spacing, type Tone } from '@/theme';

export interface ToastOptions {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Runs when the toast is tapped. A tap always dismisses it. */
  onPress?: () => void;
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

/** Clears the tab bar and a footer button. At the top, a toast would cover Back. */
const BOTTOM_OFFSET = 84;

export function Toast({
  message,
  tone = 'success',
  icon,
  onPress,
  onDismiss,
}: ToastProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const defaultIcon = tone === 'success' ? 'checkmark-circle' : 'alert-circle';

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown} exiting={FadeOut}>
        <Touchable
          accessibilityLabel={message}
          onPress={() => {
            onDismiss();
            onPress?.();
          }}
          style={[
            styles.toast,
            {
              backgroundColor: palette.tones[tone].text,
              boxShadow: palette.floatingShadow,
            },
          ]}
        >
          <Icon name={icon ?? defaultIcon} size={22} color="onPrimary" />
          <CompactTextScope>
            <AppText
              variant="bodyStrong"
              numberOfLines={4}
              color="onPrimary"
              style={styles.message}
            >
              {message}
            </AppText>
          </CompactTextScope>
          <Icon
            name={onPress ? 'chevron-forward' : 'close'}
            size={18}
            color="onPrimary"
          />
        </Touchable>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
