import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import { brandColors, radii, spacing } from '@/theme';
import type { Trap, WeeklyCount } from '@/types/api';
import { isConnectionError } from '@/types/errors';
import { formatCount, formatNumber, joinParts } from '@/utils/formatText';
import { formatDate, formatTimeAgo } from '@/utils/formatTime';

import { trapStateAppearance } from './trapStateAppearance';
import { WEEKLY_CHART_HEIGHT, WeeklyBarChart } from './WeeklyBarChart';

interface CounterPanelProps {
  trap: Trap;
  weeks: readonly WeeklyCount[] | undefined;
  /** Why `weeks` could not be loaded. */
  chartError: unknown;
  now: Date;
}

function Chart({ weeks, chartError, now }: Omit<CounterPanelProps, 'trap'>) {
  if (weeks) return <WeeklyBarChart isOnNavy weeks={weeks} now={now} />;
  return (
    <View style={styles.chartPlaceholder}>
      {chartError ? (
        <AppText variant="detail" style={[styles.secondary, styles.centered]}>
          {isConnectionError(chartError)
            ? 'The weekly chart needs a connection.'
            : 'Could not load the weekly chart. Pull down to try again.'}
        </AppText>
      ) : (
        <ActivityIndicator
          accessibilityLabel="Loading the chart"
          color={brandColors.sky}
        />
      )}
    </View>
  );
}

export function CounterPanel({ trap, ...chartProps }: CounterPanelProps) {
  const { now } = chartProps;
  const { counter, counterSince, lastActivationAt } = trap;
  const isNeverActivatedManualTrap =
    trap.monitoring === 'manual' && !lastActivationAt;

  return (
    <View style={styles.panel}>
      <View>
        <View style={styles.topLine}>
          <AppText aria-hidden variant="label" style={styles.secondary}>
            Activations
          </AppText>
          <Badge {...trapStateAppearance[trap.state]} />
        </View>
        <AppText
          accessibilityLabel={formatCount(counter, 'activation')}
          variant="counter"
          maxFontSizeMultiplier={1.5}
          style={styles.counter}
        >
          {formatNumber(counter)}
        </AppText>
        <AppText variant="detail" style={styles.secondary}>
          {isNeverActivatedManualTrap
            ? 'Manual trap · catches are recorded on visits'
            : joinParts([
                `Since ${formatDate(counterSince, now)}`,
                lastActivationAt &&
                  `last ${formatTimeAgo(lastActivationAt, now)}`,
              ])}
        </AppText>
      </View>
      {!isNeverActivatedManualTrap && <Chart {...chartProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: brandColors.navy,
  },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  counter: { color: brandColors.white },
  secondary: { color: brandColors.onNavySecondary },
  centered: { textAlign: 'center' },
  chartPlaceholder: {
    minHeight: WEEKLY_CHART_HEIGHT,
    justifyContent: 'center',
  },
});
