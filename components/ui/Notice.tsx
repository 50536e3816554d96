import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import { radii, spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message. Children are its buttons. A `danger` notice is read aloud. */
export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'alert-circle-outline',
  children,
}: NoticeProps) {
  const palette = usePalette();
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      style={[styles.notice, { backgroundColor: palette.tones[tone].fill }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="detail" color={tone}>
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  body: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
