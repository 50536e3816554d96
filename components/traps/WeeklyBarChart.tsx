import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import { brandColors, COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';
import type { WeeklyCount } from '@/types/api';
import { formatNumber } from '@/utils/formatText';
import { formatDate } from '@/utils/formatTime';

interface WeeklyBarChartProps {
  /** Oldest first; the last one is the current week. */
  weeks: readonly WeeklyCount[];
  now: Date;
  isOnNavy?: boolean;
}

const MAX_BAR_HEIGHT = 48;
const ZERO_BAR_HEIGHT = 3;
const COUNT_LABEL_HEIGHT = 17;
/** Keeps a single activation from filling the chart. */
const MIN_SCALE_COUNT = 2;

/** The height of the chart at the default text size, for what stands in for it. */
export const WEEKLY_CHART_HEIGHT = 89;

export function WeeklyBarChart({ weeks, now, isOnNavy }: WeeklyBarChartProps) {
  const palette = usePalette();
  const counts = weeks.map(week => week.count);
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...counts);
  const textStyle = {
    color: isOnNavy ? brandColors.onNavySecondary : palette.textTertiary,
  };
  const [firstWeek] = weeks;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Activations per week, oldest first: ${counts.join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {counts.every(count => count === 0) && (
          <AppText
            variant="detail"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={[styles.emptyText, textStyle]}
          >
            No activations in {weeks.length} weeks
          </AppText>
        )}
        {weeks.map(({ weekStart, count }, index) => (
          <View key={weekStart} style={styles.column}>
            {count > 0 && (
              <AppText
                variant="caption"
                allowFontScaling={false}
                adjustsFontSizeToFit
                numberOfLines={1}
                style={[styles.count, textStyle]}
              >
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                count === 0 && styles.zeroBar,
                {
                  height: (count / scaleCount) * MAX_BAR_HEIGHT,
                  backgroundColor:
                    index === weeks.length - 1
                      ? brandColors.gold
                      : brandColors.sky,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <AppText variant="detail" style={textStyle}>
          {firstWeek && formatDate(parseISO(firstWeek.weekStart), now)}
        </AppText>
        <AppText variant="detail" style={textStyle}>
          This week: {formatNumber(counts.at(-1) ?? 0)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    height: MAX_BAR_HEIGHT + COUNT_LABEL_HEIGHT,
  },
  emptyText: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.xl,
    textAlign: 'center',
  },
  column: { flex: 1, gap: 2 },
  count: { textAlign: 'center' },
  bar: { minHeight: ZERO_BAR_HEIGHT, borderRadius: 4 },
  zeroBar: { opacity: 0.6 },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
