import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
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
  const buttonLabel = hasDraft ? 'Continue visit' : 'New visit';
  return (
    <View style={[styles.header, !isFirst && styles.spaced]}>
      <View style={styles.titles}>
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
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  spaced: { paddingTop: spacing.lg },
  titles: { flex: 1, gap: 1 },
  button: { maxWidth: '55%' },
});
