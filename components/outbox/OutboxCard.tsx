import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface OutboxCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** A button beside the title. */
  action?: ReactNode;
  /** Buttons under the content. */
  footer?: ReactNode;
}

export function OutboxCard({
  title,
  subtitle,
  icon,
  tone,
  action,
  footer,
  children,
}: OutboxCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.titles}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="detail" color="textTertiary">
              {subtitle}
            </AppText>
          </View>
        </View>
        {action}
      </View>
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  identity: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
