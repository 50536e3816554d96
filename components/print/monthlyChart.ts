import {
  formatMonth,
  getScaleCount,
  MONTH_SERIES,
  MONTHS_PER_CHART,
} from '@/components/reports/reportFigures';
import { PAGE_CONTENT_PX } from '@/theme/page';
import { palettes } from '@/theme/palette';
import type { ReportMonth } from '@/types/api';
import { splitIntoChunks } from '@/utils/collections';
import { markup, type Html } from '@/utils/html';

const { width: CHART_WIDTH } = PAGE_CONTENT_PX;
const MAX_BAR_HEIGHT = 130;
const MAX_BAR_WIDTH = 40;
const BASELINE_Y = MAX_BAR_HEIGHT + 14;
const CHART_HEIGHT = BASELINE_Y + 18;
const GRID_FRACTIONS = [0.25, 0.5, 0.75, 1];
const { border, textSecondary, textTertiary } = palettes.light;

function renderMonth(
  month: ReportMonth,
  centerX: number,
  barWidth: number,
  scaleCount: number
): Html {
  const bars = MONTH_SERIES.map(({ key, color }, index) => {
    const x = centerX + (index - MONTH_SERIES.length / 2) * barWidth;
    const height = Math.ceil((month[key] / scaleCount) * MAX_BAR_HEIGHT);
    const y = BASELINE_Y - height;
    return (
      month[key] > 0 &&
      markup`
        <rect x="${x + 1}" y="${y}" width="${barWidth - 2}" height="${height}" rx="2" fill="${color}"/>
        <text x="${x + barWidth / 2}" y="${y - 3}" font-size="8" font-weight="600" fill="${textSecondary}">${month[key]}</text>`
    );
  });
  return markup`${bars}
    <text x="${centerX}" y="${BASELINE_Y + 14}" font-size="9" fill="${textTertiary}">${formatMonth(month, 'MMM yyyy')}</text>`;
}

/** Draws a row of bars for every 12 months, all to one scale. Each bar carries its count. */
export function renderMonthlyChart(months: readonly ReportMonth[]): Html {
  const scaleCount = getScaleCount(months);
  const monthWidth = CHART_WIDTH / Math.min(months.length, MONTHS_PER_CHART);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    monthWidth / (MONTH_SERIES.length + 0.5)
  );
  const gridPath = GRID_FRACTIONS.map(
    fraction => `M0 ${BASELINE_Y - fraction * MAX_BAR_HEIGHT}h${CHART_WIDTH}`
  ).join('');
  const legend = MONTH_SERIES.map(
    ({ label, color }) =>
      markup`<span><svg width="9" height="9"><rect width="9" height="9" rx="2" fill="${color}"/></svg>${label}</span>`
  );

  return markup`${splitIntoChunks(months, MONTHS_PER_CHART).map(
    chartMonths => markup`
      <figure>
        <svg width="${CHART_WIDTH}" height="${CHART_HEIGHT}" text-anchor="middle">
          <path d="${gridPath}" stroke="${border}" stroke-width="0.5"/>
          ${chartMonths.map((month, index) => renderMonth(month, (index + 0.5) * monthWidth, barWidth, scaleCount))}
          <path d="M0 ${BASELINE_Y}h${CHART_WIDTH}" stroke="${textTertiary}"/>
        </svg>
        <div class="legend">${legend}</div>
      </figure>`
  )}`;
}
