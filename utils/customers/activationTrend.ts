import type { WeeklyCount } from '@/types/api';
import { formatNumber } from '@/utils/formatText';

const PERIOD_WEEK_COUNT = 4;

export function sumCounts(weeks: readonly WeeklyCount[]): number {
  return weeks.reduce((sum, week) => sum + week.count, 0);
}

/** Compares whole weeks only, because the current one would always look like a decline. */
export function describeTrend(weeks: readonly WeeklyCount[]): string {
  const wholeWeeks = weeks.slice(0, -1);
  const recentCount = sumCounts(wholeWeeks.slice(-PERIOD_WEEK_COUNT));
  const earlierCount = sumCounts(
    wholeWeeks.slice(-2 * PERIOD_WEEK_COUNT, -PERIOD_WEEK_COUNT)
  );
  const recentText = `${formatNumber(recentCount)} in the last ${PERIOD_WEEK_COUNT} full weeks`;
  if (recentCount === earlierCount) return `${recentText}, the same as before`;
  const direction = recentCount > earlierCount ? 'up' : 'down';
  return `${recentText}, ${direction} from ${formatNumber(earlierCount)}`;
}
