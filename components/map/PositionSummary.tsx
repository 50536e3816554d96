import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import { spacing } from '@/theme';
import type { Position } from '@/types/api';
import { formatCoordinates, formatNumber } from '@/utils/formatText';

interface PositionSummaryProps {
  position: Position | null;
  accuracyMeters: number | null;
}

/** Beyond this, a fix can point at the wrong room or building. */
const GOOD_ACCURACY_METERS = 15;

export function PositionSummary({
  position,
  accuracyMeters,
}: PositionSummaryProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="textTertiary">
          Position
        </AppText>
        <AppText variant="rowTitle">
          {position ? formatCoordinates(position) : 'Not placed yet'}
        </AppText>
      </View>
      {accuracyMeters !== null && (
        <Badge
          icon="locate"
          label={`Accurate to ${formatNumber(Math.ceil(accuracyMeters))} m`}
          tone={accuracyMeters <= GOOD_ACCURACY_METERS ? 'success' : 'warning'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  texts: { flexGrow: 1 },
});
