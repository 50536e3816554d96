import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PendingState } from '@/components/layout';
import { WeeklyBarChart } from '@/components/traps/WeeklyBarChart';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  ProgressBar,
  SectionLabel,
} from '@/components/ui';
import { useCustomerStatistics } from '@/hooks/traps/useStatistics';
import { useTraps } from '@/hooks/traps/useTraps';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { describeTrend, sumCounts } from '@/utils/customers/activationTrend';
import { formatCount, formatNumber } from '@/utils/formatText';

interface CustomerActivityProps {
  customerId: string;
}

/** The activation trend and the most active traps. */
export function CustomerActivity({ customerId }: CustomerActivityProps) {
  const navigation = useNavigation();
  const now = useNow();
  const { trapsById } = useTraps();
  const { data, error, refresh } = useCustomerStatistics(customerId);

  if (!data) {
    return <PendingState subject="activity" error={error} onRetry={refresh} />;
  }

  const { weeks, mostActiveTraps } = data;
  const maxCount = Math.max(...mostActiveTraps.map(({ count }) => count));
  return (
    <View style={styles.column}>
      <Card>
        <View style={styles.summary}>
          <AppText role="heading" variant="label" color="textTertiary">
            Last {weeks.length} weeks
          </AppText>
          <AppText variant="metric">
            {formatCount(sumCounts(weeks), 'activation')}
          </AppText>
          <AppText variant="detail" color="textTertiary">
            {describeTrend(weeks)}
          </AppText>
        </View>
        <WeeklyBarChart weeks={weeks} now={now} />
      </Card>
      {mostActiveTraps.length > 0 && <SectionLabel title="Most active traps" />}
      <ListGroup>
        {mostActiveTraps.map(({ trapId, label, count }) => (
          <ListRow
            key={trapId}
            title={label}
            subtitle={trapsById.get(trapId)?.locationNote}
            subtitleLineCount={1}
            accessibilityLabel={`${label}, ${formatCount(count, 'activation')}`}
            trailing={
              <AppText variant="metric" style={styles.count}>
                {formatNumber(count)}
              </AppText>
            }
            onPress={() => navigation.navigate('TrapDetail', { trapId })}
          >
            <ProgressBar
              percent={(count / maxCount) * 100}
              accessibilityLabel="Compared with the most active trap"
            />
          </ListRow>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  count: { minWidth: 44, textAlign: 'right' },
  summary: { gap: 2 },
});
