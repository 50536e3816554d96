import { useEffect } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  ButtonRow,
  IconTile,
  useAnnouncement,
  type IconName,
} from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing, type Tone } from '@/theme';

export interface DialogOptions {
  title: string;
  message: string;
  icon: IconName;
  /** `danger` also marks the confirm button as destructive. */
  tone?: Tone;
  confirmLabel: string;
  /** Null for a message that has only one button. */
  cancelLabel?: string | null;
}

interface ConfirmDialogProps extends DialogOptions {
  onClose: (isConfirmed: boolean) => void;
}

// This is an overlay and not a `Modal`, because iOS cannot present a modal
// while another one, such as the sheet that led here, is being dismissed.
export function ConfirmDialog({
  title,
  message,
  icon,
  tone = 'brand',
  confirmLabel,
  cancelLabel = 'Cancel',
  onClose,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title} ${message}`);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose(false);
        return true;
      }
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[
        styles.backdrop,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <View
        role="alertdialog"
        aria-modal
        onAccessibilityEscape={() => onClose(false)}
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size={64} shape="disc" />
          <AppText role="heading" variant="panelTitle" style={styles.title}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
        </ScrollView>
        <ButtonRow
          buttons={[
            cancelLabel !== null && {
              label: cancelLabel,
              variant: 'secondary',
              onPress: () => onClose(false),
            },
            {
              label: confirmLabel,
              variant: tone === 'danger' ? 'danger' : 'primary',
              onPress: () => onClose(true),
            },
          ]}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: spacing.xl,
    padding: 20,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.dialog,
    backgroundColor: palette.card,
  },
  content: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  title: { alignSelf: 'stretch', marginTop: spacing.sm, textAlign: 'center' },
  message: { alignSelf: 'stretch', textAlign: 'center' },
}));
