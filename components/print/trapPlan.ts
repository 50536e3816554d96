import { PAGE_CONTENT_PX } from '@/theme/page';
import { brandColors, palettes } from '@/theme/palette';
import type { Position, ReportTrap } from '@/types/api';
import { formatCoordinates, formatNumber } from '@/utils/formatText';
import { markup, type Html, type HtmlValue } from '@/utils/html';
import {
  layOutPlan,
  type PlanMarker,
  type Point,
} from '@/utils/map/planLayout';

export interface NumberedTrap extends ReportTrap {
  number: number;
}

export type PlacedTrap = NumberedTrap & Position;

const { width: PLAN_WIDTH } = PAGE_CONTENT_PX;
const { navy, gold, white } = brandColors;
const { border, page, textTertiary } = palettes.light;
const INSET_PX = 16;

/** More traps get a taller frame and smaller markers. */
function getFrame(trapCount: number) {
  if (trapCount <= 15)
    return { minHeight: 200, maxHeight: 264, markerRadius: 10 };
  if (trapCount <= 60)
    return { minHeight: 320, maxHeight: 520, markerRadius: 10 };
  return { minHeight: 620, maxHeight: 860, markerRadius: 9 };
}

function renderDisc(
  { x, y }: Point,
  radius: number,
  hasActivity: boolean,
  isRemoved: boolean
): Html {
  return markup`<circle cx="${x}" cy="${y}" r="${radius}" fill="${hasActivity ? gold : white}"
    stroke="${navy}" stroke-width="1.2" stroke-dasharray="${isRemoved ? '2 2' : 'none'}"/>`;
}

function renderMarker(
  { item, center }: PlanMarker<PlacedTrap>,
  radius: number
): Html {
  const fontSize = radius * Math.min(1, 2.5 / String(item.number).length);
  return markup`${renderDisc(center, radius, item.activationCount + item.catchCount > 0, item.removed)}
    <text x="${center.x}" y="${center.y + fontSize * 0.36}" font-size="${fontSize}">${item.number}</text>`;
}

function renderLeaderLine({
  anchor,
  center,
}: PlanMarker<PlacedTrap>): HtmlValue {
  return (
    anchor !== center &&
    markup`<path d="M${anchor.x} ${anchor.y}L${center.x} ${center.y}" stroke="${textTertiary}" stroke-width="0.7"/>
      <circle cx="${anchor.x}" cy="${anchor.y}" r="1.6"/>`
  );
}

/** Squares of the scale bar's length, aligned with it. */
function createGridPath(height: number, spacing: number): string {
  const listOffsets = (length: number) =>
    Array.from(
      { length: Math.ceil((length - INSET_PX) / spacing) },
      (_, index) => INSET_PX + index * spacing
    );
  return [
    ...listOffsets(PLAN_WIDTH).map(x => `M${x} 0v${height}`),
    ...listOffsets(height).map(offset => `M0 ${height - offset}h${PLAN_WIDTH}`),
  ].join('');
}

function formatDistance(meters: number): string {
  return meters < 1000 ? `${meters} m` : `${formatNumber(meters / 1000)} km`;
}

function renderLegendItem(
  label: string,
  hasActivity: boolean,
  isRemoved: boolean
): Html {
  return markup`<span><svg width="12" height="12">${renderDisc({ x: 6, y: 6 }, 5, hasActivity, isRemoved)}</svg>${label}</span>`;
}

export function renderTrapPlan(traps: readonly PlacedTrap[]): Html {
  const frame = { width: PLAN_WIDTH, ...getFrame(traps.length) };
  const { height, markers, middle, scaleBar } = layOutPlan(traps, frame);
  const scaleY = height - INSET_PX;
  const arrowX = PLAN_WIDTH - INSET_PX - 2;

  return markup`
    <figure>
      <svg width="${PLAN_WIDTH}" height="${height}" fill="${navy}" font-size="9" font-weight="700" text-anchor="middle">
        <rect x="0.5" y="0.5" width="${PLAN_WIDTH - 1}" height="${height - 1}" rx="8" fill="${page}" stroke="${border}"/>
        <path d="${createGridPath(height, scaleBar.length)}" stroke="${border}" stroke-width="0.7"/>
        ${markers.map(renderLeaderLine)}
        ${markers.map(marker => renderMarker(marker, frame.markerRadius))}
        <path d="M${INSET_PX} ${scaleY - 5}v5h${scaleBar.length}v-5" fill="none" stroke="${navy}" stroke-width="1.5"/>
        <text x="${INSET_PX + scaleBar.length / 2}" y="${scaleY - 4}">${formatDistance(scaleBar.meters)}</text>
        <path d="M${arrowX} 10l6 17-6-4-6 4z"/>
        <text x="${arrowX}" y="38">N</text>
      </svg>
      <div class="legend">
        ${renderLegendItem('Activations or catches', true, false)}
        ${renderLegendItem('None', false, false)}
        ${traps.some(trap => trap.removed) && renderLegendItem('Since removed', false, true)}
        ${markers.some(({ anchor, center }) => anchor !== center) && markup`<span>A line leads to the exact position</span>`}
        <span class="muted" style="margin-left: auto">Centre ${formatCoordinates(middle)}</span>
      </div>
    </figure>`;
}
