import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Badge, Card, Icon, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { formatDate, formatTimeAgo } from '@/utils/formatTime';

interface TrapMetricsProps {
  trap: Trap;
  now: Date;
}

/** Below this window width at the default text size, each tile is as wide as its text. */
const MIN_EQUAL_TILES_WIDTH = 370;

interface Metric {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
  warning?: string;
}

function getBatteryMetric({ batteryPct, batteryLow }: Trap): Metric {
  const label = 'Battery';
  if (batteryPct === null) {
    return { label, value: 'No reading', icon: 'battery-dead', tone: 'muted' };
  }
  const value = `${batteryPct}%`;
  return batteryLow
    ? { label, value, icon: 'battery-dead', tone: 'warning', warning: 'Low' }
    : { label, value, icon: 'battery-half', tone: 'success' };
}

function getHeartbeatMetric(trap: Trap, now: Date): Metric {
  const { lastHeartbeatAt, signalLostAt } = trap;
  return {
    label: 'Last heartbeat',
    value: lastHeartbeatAt ? formatTimeAgo(lastHeartbeatAt, now) : 'None yet',
    icon: signalLostAt ? 'cloud-offline-outline' : 'pulse',
    tone: lastHeartbeatAt && !signalLostAt ? 'success' : 'muted',
  };
}

function getLastVisitMetric({ lastVisitAt }: Trap, now: Date): Metric {
  return {
    label: 'Last visit',
    value: lastVisitAt ? formatTimeAgo(lastVisitAt, now) : 'None yet',
    icon: 'walk-outline',
    tone: 'brand',
  };
}

function getInspectionMetric(
  { serviceNeeds }: Trap,
  inspectionDueAt: string,
  now: Date
): Metric {
  const isDue = serviceNeeds.some(
    ({ kind, status }) => kind === 'inspection' && status === 'due'
  );
  return {
    label: 'Inspect by',
    value: formatDate(inspectionDueAt, now),
    icon: 'calendar-outline',
    tone: isDue ? 'danger' : 'brand',
    warning: isDue ? 'Due' : undefined,
  };
}

function MetricTile({ label, value, icon, tone, warning }: Metric) {
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidth = width / fontScale >= MIN_EQUAL_TILES_WIDTH;
  return (
    <Card
      accessible
      accessibilityLabel={joinParts([label, value, warning], ', ')}
      style={[styles.tile, hasEqualWidth && styles.equalTile]}
    >
      <View style={styles.labelLine}>
        <AppText variant="label" color="textTertiary" style={styles.label}>
          {label}
        </AppText>
        <Icon name={icon} size={18} color={tone} />
      </View>
      <View style={styles.valueLine}>
        <AppText variant="metric" style={styles.value}>
          {value}
        </AppText>
        {warning ? <Badge label={warning} tone={tone} /> : null}
      </View>
    </Card>
  );
}

function getMetrics(trap: Trap, now: Date): Metric[] {
  const { inspectionDueAt, monitoring } = trap;
  const isManual = monitoring === 'manual';
  const metrics = isManual
    ? []
    : [getBatteryMetric(trap), getHeartbeatMetric(trap, now)];
  if (isManual || inspectionDueAt) metrics.push(getLastVisitMetric(trap, now));
  if (inspectionDueAt)
    metrics.push(getInspectionMetric(trap, inspectionDueAt, now));
  return metrics;
}

/** What the device reports, and when the trap was and must be visited. */
export function TrapMetrics({ trap, now }: TrapMetricsProps) {
  return (
    <View style={styles.row}>
      {getMetrics(trap, now).map(metric => (
        <MetricTile key={metric.label} {...metric} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, gap: spacing.xs, padding: 14 },
  equalTile: { flexBasis: '45%' },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1 },
});
