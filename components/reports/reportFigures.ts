import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { brandColors } from '@/theme/palette';
import type { CustomerReport, ReportMonth, ReportSummary } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';

export const MONTHS_PER_CHART = 12;

export const SUMMARY_FIGURES: { key: keyof ReportSummary; label: string }[] = [
  { key: 'trapCount', label: 'Traps' },
  { key: 'activationCount', label: 'Activations' },
  { key: 'catchCount', label: 'Catches' },
  { key: 'visitCount', label: 'Visits' },
  { key: 'findingCount', label: 'Findings' },
  { key: 'outageCount', label: 'Outages' },
];

/** The colours differ in lightness, so that a greyscale print tells them apart. */
export const MONTH_SERIES = [
  { key: 'activationCount', label: 'Activations', color: brandColors.sky },
  { key: 'catchCount', label: 'Catches', color: brandColors.gold },
  { key: 'findingCount', label: 'Findings', color: brandColors.plum },
] as const;

/** Keeps a single event from filling the chart. */
const MIN_SCALE_COUNT = 4;

export function getScaleCount(months: readonly ReportMonth[]): number {
  return Math.max(
    MIN_SCALE_COUNT,
    ...months.flatMap(month => MONTH_SERIES.map(({ key }) => month[key]))
  );
}

export function formatMonth({ month }: ReportMonth, pattern: string): string {
  return format(parseISO(month), pattern);
}

export function listResponseTimes(report: CustomerReport) {
  return [
    { label: 'Alert to confirmation', ...report.timeToConfirmation },
    { label: 'Alert to emptying', ...report.timeToEmptying },
  ];
}

/** "4 h 12 min" or "3 days 5 h": finer than on screens, because auditors compare it with a target. */
export function formatResponseTime(minutes: number | null): string {
  if (minutes === null) return '–';
  if (minutes < 1) return '< 1 min';
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  const parts =
    days > 0
      ? [formatCount(days, 'day'), hours % 24 > 0 && `${hours % 24} h`]
      : [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return joinParts(parts, ' ');
}
