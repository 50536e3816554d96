import type { ReportTrap } from '@/types/api';
import { groupBy, splitIntoChunks } from '@/utils/collections';
import { formatCount, joinParts } from '@/utils/formatText';
import { markup, type Html } from '@/utils/html';
import { sortNaturally } from '@/utils/naturalOrder';
import { formatDay, getLocalDay } from '@/utils/period';

import {
  renderCount,
  renderTable,
  renderTableSection,
  renderTag,
  type Column,
} from './layout';
import { renderTrapPlan, type NumberedTrap, type PlacedTrap } from './trapPlan';

/** More markers than this do not stay readable on one page. */
const MAX_TRAPS_PER_PLAN = 300;
/** Up to this count, a site's plan and list stay on one page. */
const MAX_UNBROKEN_TRAP_COUNT = 15;

function isPlaced(trap: NumberedTrap): trap is PlacedTrap {
  return trap.lat !== null && trap.lng !== null;
}

const columns: Column<NumberedTrap>[] = [
  { heading: 'No.', width: 38, renderCell: trap => trap.number },
  {
    heading: 'Trap',
    width: 96,
    renderCell: trap => markup`<b>${trap.label}</b>`,
  },
  { heading: 'Type', width: 136, renderCell: trap => trap.typeName },
  {
    heading: 'Location',
    renderCell: trap => [
      trap.removed && renderTag('Since removed'),
      !isPlaced(trap) && renderTag('Not on plan'),
      trap.locationNote,
    ],
  },
  {
    heading: 'Activations',
    width: 76,
    isNumeric: true,
    renderCell: trap => renderCount(trap.activationCount),
  },
  {
    heading: 'Catches',
    width: 58,
    isNumeric: true,
    renderCell: trap => renderCount(trap.catchCount),
  },
  {
    heading: 'Last service',
    width: 84,
    isNumeric: true,
    renderCell: ({ lastServiceAt }) =>
      lastServiceAt ? formatDay(getLocalDay(lastServiceAt)) : '–',
  },
];

function renderSite(heading: string, traps: readonly NumberedTrap[]): Html {
  const [firstPlan, ...laterPlans] = splitIntoChunks(
    traps.filter(isPlaced),
    MAX_TRAPS_PER_PLAN
  ).map(renderTrapPlan);
  return markup`
    <section class="${traps.length <= MAX_UNBROKEN_TRAP_COUNT && 'unbroken'}">
      <div class="unbroken">
        <h2>${heading}<small>${formatCount(traps.length, 'trap')}</small></h2>
        ${firstPlan}
      </div>
      ${laterPlans}
      ${renderTable(columns, traps)}
    </section>`;
}

/** A plan and a list for each site, then for the traps without one. Numbers run through the report. */
export function renderTrapSections(traps: readonly ReportTrap[]): Html[] {
  if (traps.length === 0) return [renderTableSection('Traps', columns, [])];

  const sortedTraps = sortNaturally(traps, trap => trap.label);
  const siteTraps = sortNaturally(
    sortedTraps.filter(trap => trap.siteName),
    trap => trap.siteName ?? ''
  );
  const numberedTraps = [
    ...siteTraps,
    ...sortedTraps.filter(trap => !trap.siteName),
  ].map((trap, index) => ({ ...trap, number: index + 1 }));
  const noSiteLabel = siteTraps.length > 0 && 'No site';
  return [...groupBy(numberedTraps, trap => trap.siteName)].map(
    ([siteName, group]) =>
      renderSite(joinParts(['Traps', siteName ?? noSiteLabel]), group)
  );
}
