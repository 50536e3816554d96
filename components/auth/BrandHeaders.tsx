import { Ionicons } from '@react-native-vector-icons/ionicons';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Logo, Touchable } from '@/components/ui';
import { brandColors, spacing, TOUCH_TARGET_SIZE } from '@/theme';

interface BrandBarProps {
  onBack: () => void;
}

/** Below this window height, the full logo would push the sign-up link out of view. */
const MIN_FULL_HERO_HEIGHT = 740;

export function BrandHero() {
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_HEIGHT;
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <Logo size={isCompact ? 48 : 76} />
      <AppText variant="counter" allowFontScaling={false} style={styles.name}>
        Trapward
      </AppText>
      <AppText variant="bodyStrong" style={styles.tagline}>
        Every trap, every visit, on record
      </AppText>
    </View>
  );
}

export function BrandBar({ onBack }: BrandBarProps) {
  return (
    <View style={styles.bar}>
      <Touchable accessibilityLabel="Back" onPress={onBack} style={styles.back}>
        <Ionicons
          aria-hidden
          name="chevron-back"
          size={24}
          color={brandColors.white}
        />
      </Touchable>
      <View style={styles.wordmark}>
        <Logo size={32} />
        <AppText
          variant="metric"
          allowFontScaling={false}
          style={styles.compactName}
        >
          Trapward
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: 40,
    paddingBottom: spacing.xxl,
  },
  compactHero: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  name: { fontSize: 38, lineHeight: 46, color: brandColors.white },
  tagline: { color: brandColors.gold, textAlign: 'center' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  back: { alignItems: 'center', justifyContent: 'center' },
  wordmark: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginRight: TOUCH_TARGET_SIZE,
  },
  compactName: { color: brandColors.white },
});
