import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import { radii, spacing, type Tone } from '@/theme';
import { joinParts } from '@/utils/formatText';

interface StatusBannerProps {
  message: string;
  icon: IconName;
  tone: Tone;
  countText: string;
  onPress: () => void;
}

export function StatusBanner({
  message,
  icon,
  tone,
  countText,
  onPress,
}: StatusBannerProps) {
  const palette = usePalette();
  return (
    <Touchable
      accessibilityLabel={joinParts([message, countText], ', ')}
      accessibilityHint="Opens the outbox"
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.banner, { backgroundColor: palette.tones[tone].fill }]}
      >
        <Icon name={icon} size={18} color={tone} />
        <View style={styles.texts}>
          <AppText variant="detailStrong" color={tone} style={styles.message}>
            {message}
          </AppText>
          {countText ? (
            <AppText variant="detailStrong" color={tone}>
              {countText}
            </AppText>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: spacing.lg, paddingBottom: spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  message: { flexShrink: 1 },
});
