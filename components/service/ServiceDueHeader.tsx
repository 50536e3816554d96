import { StyleSheet, View } from 'react-native';

import { AppText, Button, useIsLargeText } from '@/components/ui';
import { spacing } from '@/theme';

interface ServiceDueHeaderProps {
  customerName: string;
  supplies: string;
  hasDraft: boolean;
  isFirst: boolean;
  onOpenVisit: () => void;
}

export function ServiceDueHeader({
  customerName,
  supplies,
  hasDraft,
  isFirst,
  onOpenVisit,
}: ServiceDueHeaderProps) {
  const isLargeText = useIsLargeText();
  const buttonLabel = hasDraft ? 'Continue visit' : 'New visit';
  return (
    <View
      style={[
        styles.header,
        !isLargeText && styles.row,
        !isFirst && styles.spaced,
      ]}
    >
      <View style={!isLargeText && styles.titles}>
        <AppText role="heading" variant="rowTitle" numberOfLines={2}>
          {customerName}
        </AppText>
        {supplies ? (
          <AppText variant="detail" color="textSecondary">
            Bring {supplies}
          </AppText>
        ) : null}
      </View>
      <Button
        variant="outline"
        icon={hasDraft ? 'create-outline' : 'add'}
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel} at ${customerName}`}
        onPress={onOpenVisit}
        style={!isLargeText && styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: {
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  spaced: { paddingTop: spacing.lg },
  titles: { flex: 1, gap: 1 },
  button: { maxWidth: '55%' },
});
