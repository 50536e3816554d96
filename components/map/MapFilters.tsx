import { View } from 'react-native';

import { AppText, Chip, Icon, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';
import { formatNumber } from '@/utils/formatText';

interface MapFiltersProps {
  customerName: string | undefined;
  unplacedCount: number;
  onPressCustomer: () => void;
  onPressUnplaced: () => void;
}

export function MapFilters({
  customerName,
  unplacedCount,
  onPressCustomer,
  onPressUnplaced,
}: MapFiltersProps) {
  const styles = useStyles();
  const customerLabel = customerName ?? 'All customers';
  const unplacedLabel = `${formatNumber(unplacedCount)} not placed`;

  return (
    <View pointerEvents="box-none" style={styles.row}>
      <Chip
        label={customerLabel}
        accessibilityLabel={`Filter by customer, ${customerLabel}`}
        icon="business-outline"
        trailingIcon="chevron-down"
        isSelected={customerName !== undefined}
        onPress={onPressCustomer}
        style={styles.floating}
      />
      {unplacedCount > 0 && (
        <Touchable
          accessibilityLabel={unplacedLabel}
          onPress={onPressUnplaced}
          style={[styles.unplaced, styles.floating]}
        >
          <Icon name="location" size={16} color="info" />
          <AppText variant="detailStrong" color="info">
            {unplacedLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  floating: { boxShadow: palette.floatingShadow },
  unplaced: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.tones.info.fill,
  },
}));
