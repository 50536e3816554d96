import { isBefore } from 'date-fns/isBefore';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, Icon, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { formatDate, formatTimeAgo } from '@/utils/formatTime';

interface TrapMetricsProps {
  trap: Trap;
  now: Date;
}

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
    return { label, value: 'Unknown', icon: 'battery-dead', tone: 'muted' };
  }
  const value = `${batteryPct}%`;
  return batteryLow
    ? { label, value, icon: 'battery-dead', tone: 'warning', warning: 'Low' }
    : { label, value, icon: 'battery-half', tone: 'success' };
}

function getHeartbeatMetric(trap: Trap, now: Date): Metric {
  const { lastHeartbeatAt, monitoring, signalLostAt } = trap;
  return {
    label: 'Last heartbeat',
    value: lastHeartbeatAt ? formatTimeAgo(lastHeartbeatAt, now) : 'None yet',
    icon: signalLostAt ? 'cloud-offline-outline' : 'pulse',
    tone: monitoring === 'reporting' && !signalLostAt ? 'success' : 'muted',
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

function getInspectionMetric({ inspectionDueAt }: Trap, now: Date): Metric {
  const isDue = inspectionDueAt !== null && isBefore(inspectionDueAt, now);
  return {
    label: 'Inspect by',
    value: inspectionDueAt ? formatDate(inspectionDueAt, now) : 'Not set',
    icon: 'calendar-outline',
    tone: isDue ? 'danger' : 'brand',
    warning: isDue ? 'Due' : undefined,
  };
}

function MetricTile({ label, value, icon, tone, warning }: Metric) {
  return (
    <Card
      accessible
      accessibilityLabel={joinParts([label, value, warning], ', ')}
      style={styles.tile}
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

/** What the device reports, or for a manual trap when it was and must be visited. */
export function TrapMetrics({ trap, now }: TrapMetricsProps) {
  const metrics =
    trap.monitoring === 'manual'
      ? [getLastVisitMetric(trap, now), getInspectionMetric(trap, now)]
      : [getBatteryMetric(trap), getHeartbeatMetric(trap, now)];
  return (
    <View style={styles.row}>
      {metrics.map(metric => (
        <MetricTile key={metric.label} {...metric} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, gap: spacing.xs, padding: 14 },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1 },
});
