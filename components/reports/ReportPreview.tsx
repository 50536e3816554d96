import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  Card,
  ListGroup,
  ListRow,
  NavyPanel,
  navyTextStyles,
  Notice,
  SectionLabel,
} from '@/components/ui';
import { spacing } from '@/theme';
import type { CustomerReport, DurationSummary } from '@/types/api';
import { formatCount, formatNumber } from '@/utils/formatText';
import { formatDayRange } from '@/utils/period';
import { isUnplaced } from '@/utils/traps/trapSetup';

import { MonthlyChart } from './MonthlyChart';
import {
  formatResponseTime,
  listResponseTimes,
  MONTHS_PER_CHART,
  SUMMARY_FIGURES,
} from './reportFigures';

function describeDurations(durations: DurationSummary): string {
  const { count, medianMinutes, maxMinutes, openCount } = durations;
  if (count === 0)
    return openCount > 0 ? 'None completed yet' : 'None in this period';
  return `Median ${formatResponseTime(medianMinutes)}\nLongest ${formatResponseTime(maxMinutes)}`;
}

export function ReportPreview({ report }: { report: CustomerReport }) {
  const { summary, months, traps } = report;
  const unplacedCount = traps.filter(
    trap => isUnplaced(trap) && !trap.removed
  ).length;

  return (
    <>
      <NavyPanel style={styles.panel}>
        <AppText role="heading" variant="label" style={navyTextStyles.accent}>
          {formatDayRange(report)}
        </AppText>
        <View style={styles.figures}>
          {SUMMARY_FIGURES.map(({ key, label }) => (
            <View
              key={key}
              accessible
              accessibilityLabel={`${label}, ${formatNumber(summary[key])}`}
              style={styles.figure}
            >
              <AppText variant="pageTitle" style={navyTextStyles.primary}>
                {formatNumber(summary[key])}
              </AppText>
              <AppText variant="detail" style={navyTextStyles.secondary}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </NavyPanel>
      {unplacedCount > 0 && (
        <Notice
          tone="info"
          icon="location-outline"
          message={`The trap plan leaves out ${formatCount(unplacedCount, 'trap')} without a position. The trap list includes every trap.`}
        />
      )}
      <Card>
        <AppText role="heading" variant="label" color="textTertiary">
          {months.length > MONTHS_PER_CHART
            ? `The period’s last ${MONTHS_PER_CHART} months`
            : 'Activity by month'}
        </AppText>
        <MonthlyChart months={months.slice(-MONTHS_PER_CHART)} />
      </Card>
      <SectionLabel title="Response times" />
      <ListGroup>
        {listResponseTimes(report).map(durations => (
          <ListRow
            key={durations.label}
            title={durations.label}
            subtitle={describeDurations(durations)}
            trailing={
              durations.openCount > 0 && (
                <Badge
                  tone="warning"
                  label={`${formatNumber(durations.openCount)} open`}
                />
              )
            }
          />
        ))}
      </ListGroup>
      <AppText variant="detail" color="textTertiary">
        The PDF adds a numbered plan and a list of the traps, the signal
        outages, every visit with its notes, and the consumables and bait used.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { minWidth: '33%', paddingRight: spacing.sm },
});
