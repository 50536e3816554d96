import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  CompactTextScope,
  IconButton,
  MaxFontScaleContext,
} from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { MAX_FONT_SCALE, radii, spacing } from '@/theme';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /** The sheet takes the full height, and its children do their own scrolling. */
  hasList?: boolean;
}

export const SHEET_OPEN_DURATION_MS = 220;

// An `entering` animation would pin the sheet to the position that it had at
// the start, although the keyboard or loaded content may have moved it since.
const openAnimation = {
  animationName: {
    from: { transform: [{ translateY: '100%' }] },
    to: { transform: [{ translateY: '0%' }] },
  },
  animationDuration: SHEET_OPEN_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;

/**
 * Open while it is mounted. It covers toasts and dialogs, so it shows its own
 * errors, and iOS cannot open another sheet in the render that closes it.
 */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  footer,
  hasList = false,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A tapped notification can cover the screen. iOS would keep the sheet on
  // top of the new screen, and Android would drop it without `onRequestClose`.
  const isScreenFocused = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasList && styles.expanded,
            !isMotionReduced && openAnimation,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.expanded}>
              <CompactTextScope>
                <AppText role="heading" variant="panelTitle" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    variant="detail"
                    color="textTertiary"
                    numberOfLines={2}
                  >
                    {subtitle}
                  </AppText>
                ) : null}
              </CompactTextScope>
            </View>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              onPress={onClose}
            />
          </View>
          {/* The control that opened the sheet may be in a `CompactTextScope`. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            {hasList ? (
              <View style={[styles.content, styles.expanded]}>{children}</View>
            ) : (
              <ScrollView
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </MaxFontScaleContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: palette.border,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: palette.page,
  },
  expanded: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));
