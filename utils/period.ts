import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subQuarters } from 'date-fns/subQuarters';
import { subYears } from 'date-fns/subYears';

/** The first and last day as YYYY-MM-DD, both inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

interface PresetDefinition {
  label: string;
  getBounds: (today: Date) => [Date, Date];
}

function getPreviousPeriod(
  subtract: (date: Date, count: number) => Date,
  getStart: (date: Date) => Date,
  getEnd: (date: Date) => Date
): PresetDefinition['getBounds'] {
  return today => [getStart(subtract(today, 1)), getEnd(subtract(today, 1))];
}

const presets = {
  today: { label: 'Today', getBounds: today => [today, today] },
  last7Days: {
    label: 'Last 7 days',
    getBounds: today => [subDays(today, 6), today],
  },
  last30Days: {
    label: 'Last 30 days',
    getBounds: today => [subDays(today, 29), today],
  },
  thisMonth: {
    label: 'This month',
    getBounds: today => [startOfMonth(today), today],
  },
  lastMonth: {
    label: 'Last month',
    getBounds: getPreviousPeriod(subMonths, startOfMonth, endOfMonth),
  },
  lastQuarter: {
    label: 'Last quarter',
    getBounds: getPreviousPeriod(subQuarters, startOfQuarter, endOfQuarter),
  },
  last12Months: {
    label: 'Last 12 months',
    getBounds: today => [startOfMonth(subMonths(today, 11)), today],
  },
  lastYear: {
    label: 'Last year',
    getBounds: getPreviousPeriod(subYears, startOfYear, endOfYear),
  },
} satisfies Record<string, PresetDefinition>;

export type PeriodPreset = keyof typeof presets;

/** A preset is resolved on use, so that "Today" follows the date. */
export type Period = PeriodPreset | DayRange;

/** The day of `instant` in the device time zone, as YYYY-MM-DD. */
export function getLocalDay(instant: string | Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function resolvePeriod(period: Period, now: Date): DayRange {
  if (typeof period !== 'string') return period;
  const [start, end] = presets[period].getBounds(now);
  return { from: getLocalDay(start), to: getLocalDay(end) };
}

/** Sets one end of `range`, and moves the other end if the two would cross. */
export function setRangeEnd(
  range: DayRange,
  end: keyof DayRange,
  day: string
): DayRange {
  const newRange = { ...range, [end]: day };
  return newRange.from <= newRange.to ? newRange : { from: day, to: day };
}

/** "8 Jan 2027". `parseISO` reads a day as local midnight, where `Date` reads UTC. */
export function formatDay(day: string): string {
  return format(parseISO(day), 'd MMM yyyy');
}

/** "8 Jan 2027", "1 Jan – 8 Jan 2027" or "1 Dec 2026 – 8 Jan 2027". */
export function formatDayRange({ from, to }: DayRange): string {
  if (from === to) return formatDay(from);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  const start = isOneYear ? format(parseISO(from), 'd MMM') : formatDay(from);
  return `${start} – ${formatDay(to)}`;
}

export function describePeriod(period: Period): string {
  return typeof period === 'string'
    ? presets[period].label
    : formatDayRange(period);
}
