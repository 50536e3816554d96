import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';
import type { ReportMonth } from '@/types/api';
import { formatNumber } from '@/utils/formatText';

import { formatMonth, getScaleCount, MONTH_SERIES } from './reportFigures';

const MAX_BAR_HEIGHT = 88;
/** With more months than this, a column is too narrow for three letters. */
const MAX_NAMED_MONTH_COUNT = 7;

function describeMonth(month: ReportMonth): string {
  const counts = MONTH_SERIES.map(({ key, label }) => `${label} ${month[key]}`);
  return `${formatMonth(month, 'MMMM yyyy')}: ${counts.join(', ')}`;
}

export function MonthlyChart({ months }: { months: readonly ReportMonth[] }) {
  const styles = useStyles();
  const scaleCount = getScaleCount(months);
  const pattern = months.length > MAX_NAMED_MONTH_COUNT ? 'MMMMM' : 'MMM';

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.scale}>
        <AppText variant="caption" color="textTertiary">
          {formatNumber(scaleCount)}
        </AppText>
      </View>
      <View style={styles.months}>
        {months.map(month => (
          <View
            key={month.month}
            accessible
            role="img"
            accessibilityLabel={describeMonth(month)}
            style={styles.month}
          >
            <View style={styles.bars}>
              {MONTH_SERIES.map(({ key, color }) => (
                <View
                  key={key}
                  style={[
                    styles.bar,
                    {
                      height: Math.ceil(
                        (month[key] / scaleCount) * MAX_BAR_HEIGHT
                      ),
                      backgroundColor: color,
                    },
                  ]}
                />
              ))}
            </View>
            <AppText
              variant="caption"
              color="textTertiary"
              numberOfLines={1}
              style={styles.monthName}
            >
              {formatMonth(month, pattern)}
            </AppText>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {MONTH_SERIES.map(({ key, label, color }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  chart: { marginTop: -spacing.xs },
  scale: { borderBottomWidth: 1, borderColor: palette.border },
  months: { flexDirection: 'row' },
  month: { flex: 1, gap: spacing.xs },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    height: MAX_BAR_HEIGHT + 1,
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  bar: {
    flex: 1,
    maxWidth: 22,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  monthName: { textAlign: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
