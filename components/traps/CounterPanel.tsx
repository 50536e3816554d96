import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { serviceNeedAppearance } from '@/components/service/serviceAppearance';
import {
  AppText,
  Badge,
  NavyPanel,
  navyTextStyles,
  type BadgeProps,
} from '@/components/ui';
import { brandColors, spacing } from '@/theme';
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

/** A trap whose activations cannot be detected must not read as OK. */
function getStateBadge({ state, detectionProblem }: Trap): BadgeProps {
  if (state !== 'ok' || !detectionProblem) return trapStateAppearance[state];
  const { label, icon } = serviceNeedAppearance.detection;
  return { label, icon, tone: 'warning' };
}

function Chart({ weeks, chartError, now }: Omit<CounterPanelProps, 'trap'>) {
  if (weeks) return <WeeklyBarChart isOnNavy weeks={weeks} now={now} />;
  return (
    <View style={!chartError && styles.chartPlaceholder}>
      {chartError ? (
        <AppText variant="detail" style={navyTextStyles.secondary}>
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
    <NavyPanel>
      <View>
        <View style={styles.topLine}>
          <AppText aria-hidden variant="label" style={navyTextStyles.secondary}>
            Activations
          </AppText>
          <Badge {...getStateBadge(trap)} />
        </View>
        <AppText
          accessibilityLabel={formatCount(counter, 'activation')}
          variant="counter"
          maxFontSizeMultiplier={1.5}
          style={navyTextStyles.primary}
        >
          {formatNumber(counter)}
        </AppText>
        <AppText variant="detail" style={navyTextStyles.secondary}>
          {isNeverActivatedManualTrap
            ? 'Manual trap · catches are recorded on visits'
            : joinParts([
                `Since ${formatDate(counterSince, now)}`,
                lastActivationAt &&
                  `latest ${formatTimeAgo(lastActivationAt, now)}`,
              ])}
        </AppText>
      </View>
      {!isNeverActivatedManualTrap && <Chart {...chartProps} />}
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chartPlaceholder: {
    minHeight: WEEKLY_CHART_HEIGHT,
    justifyContent: 'center',
  },
});
