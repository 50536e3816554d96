import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  BadgeRow,
  Button,
  Card,
  IconTile,
  useIsLargeText,
} from '@/components/ui';
import { createThemedStyles, usePalette } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';
import type { Notification } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { alertAppearance } from './alertAppearance';

interface AlertCardProps {
  notification: Notification;
  timeText: string;
  onOpen: (notification: Notification) => void;
  onConfirm: (notification: Notification) => void;
}

export const AlertCard = memo(function AlertCard({
  notification,
  timeText,
  onOpen,
  onConfirm,
}: AlertCardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { trapLabel, customerName, siteName, locationNote } = notification;
  const { label, icon, tone } = alertAppearance[notification.kind];
  const location = joinParts([siteName, locationNote]);

  return (
    <Card
      isPadded={false}
      style={[styles.card, { borderLeftColor: palette.tones[tone].solid }]}
    >
      {/* A sibling of Confirm, because VoiceOver cannot reach a button inside another. */}
      <Pressable
        role="button"
        accessibilityLabel={`Open ${trapLabel} at ${customerName}`}
        accessibilityHint={`${label}, ${timeText}`}
        onPress={() => onOpen(notification)}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && styles.pressed,
        ]}
      />
      <View pointerEvents="box-none" style={styles.header}>
        <View pointerEvents="none" style={styles.identity}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.titles}>
            <AppText variant="label" color={tone}>
              {label}
            </AppText>
            <AppText variant="panelTitle" numberOfLines={3}>
              {trapLabel}
            </AppText>
          </View>
        </View>
        <Button
          variant="secondary"
          icon="checkmark"
          label="Confirm"
          accessibilityLabel={`Confirm ${trapLabel}`}
          onPress={() => onConfirm(notification)}
          style={styles.confirm}
        />
      </View>
      <View pointerEvents="none" style={styles.details}>
        <View style={!isLargeText && styles.customerLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={!isLargeText && styles.customer}
          >
            {customerName}
          </AppText>
          <AppText
            variant="detail"
            color="textTertiary"
            style={!isLargeText && styles.time}
          >
            {timeText}
          </AppText>
        </View>
        {location ? (
          <AppText variant="detail" color="textTertiary" numberOfLines={2}>
            {location}
          </AppText>
        ) : null}
        {notification.signalRestoredAt && (
          <View style={styles.badges}>
            <BadgeRow>
              <Badge label="Signal is back" tone="success" icon="checkmark" />
            </BadgeRow>
          </View>
        )}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(palette => ({
  card: { gap: 10, padding: 14, borderLeftWidth: 4, overflow: 'hidden' },
  pressed: { backgroundColor: palette.muted },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    columnGap: spacing.xs,
  },
  // A long label pushes Confirm onto its own line, which it then fills.
  identity: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flexShrink: 1 },
  confirm: { flexGrow: 1 },
  customer: { flex: 1 },
  details: { gap: 2 },
  customerLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
  },
  time: { maxWidth: '45%', textAlign: 'right' },
  badges: { marginTop: spacing.xs },
}));
