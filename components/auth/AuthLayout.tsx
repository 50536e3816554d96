import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Card } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { brandColors, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';

import { BrandBar, BrandHero } from './BrandHeaders';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  description?: ReactNode;
  /** With it, a compact bar with a back button takes the position of the large logo. */
  onBack?: () => void;
  footer?: ReactNode;
}

const CARD_OVERLAP = 110;
/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_OFFSET = 2 * TOUCH_TARGET_SIZE + spacing.xxl;

export function AuthLayout({
  title,
  description,
  onBack,
  footer,
  children,
}: AuthLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.header}>
          {onBack ? <BrandBar onBack={onBack} /> : <BrandHero />}
        </View>
        <View style={styles.column}>
          <Card style={styles.card}>
            <View style={styles.titles}>
              <AppText role="heading" variant="panelTitle">
                {title}
              </AppText>
              {description ? (
                <AppText color="textTertiary">{description}</AppText>
              ) : null}
            </View>
            {children}
          </Card>
          {footer}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  statusBarBackground: { backgroundColor: brandColors.navy },
  header: { paddingBottom: CARD_OVERLAP, backgroundColor: brandColors.navy },
  column: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 460,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: {
    padding: spacing.xl,
    borderRadius: radii.panel,
    boxShadow: palette.floatingShadow,
  },
  titles: { gap: spacing.xs },
}));
