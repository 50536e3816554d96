import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import {
  formatResponseTime,
  listResponseTimes,
} from '@/components/reports/reportFigures';
import { consumableAppearance } from '@/components/service/serviceAppearance';
import { findingLabels } from '@/components/visits/visitWording';
import type { CustomerReport, ReportTrapNote } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';
import { markup, type Html, type HtmlValue } from '@/utils/html';

import {
  formatPrintedTime,
  renderCount,
  renderTableSection,
  renderUserText,
} from './layout';

export function renderResponseTimes(report: CustomerReport): Html {
  return renderTableSection(
    'Response times',
    [
      { heading: 'Activations', renderCell: row => row.label },
      {
        heading: 'Median',
        width: 100,
        isNumeric: true,
        renderCell: row =>
          markup`<b>${formatResponseTime(row.medianMinutes)}</b>`,
      },
      {
        heading: 'Longest',
        width: 100,
        isNumeric: true,
        renderCell: row => formatResponseTime(row.maxMinutes),
      },
      {
        heading: 'Completed',
        width: 100,
        isNumeric: true,
        renderCell: row => formatNumber(row.count),
      },
      {
        heading: 'Still open',
        width: 100,
        isNumeric: true,
        renderCell: row => renderCount(row.openCount),
      },
    ],
    listResponseTimes(report)
  );
}

export function renderSpecies({ species }: CustomerReport): Html {
  return renderTableSection(
    'Catches by species',
    [
      { heading: 'Species', renderCell: row => row.species ?? 'Not recorded' },
      {
        heading: 'Catches',
        width: 70,
        isNumeric: true,
        renderCell: row => renderCount(row.catchCount),
      },
    ],
    species
  );
}

export function renderConsumables({ consumables }: CustomerReport): Html {
  return renderTableSection(
    'Consumables used',
    [
      {
        heading: 'Consumable',
        renderCell: row => consumableAppearance[row.kind].label,
      },
      {
        heading: 'Changes',
        width: 70,
        isNumeric: true,
        renderCell: row => renderCount(row.changeCount),
      },
    ],
    consumables
  );
}

export function renderBaits({ baits }: CustomerReport): Html {
  return renderTableSection(
    'Bait used',
    [
      { heading: 'Product', renderCell: row => row.product ?? 'Not recorded' },
      {
        heading: 'Changes',
        width: 100,
        isNumeric: true,
        renderCell: row => formatNumber(row.changeCount),
      },
      {
        heading: 'Amount',
        width: 100,
        isNumeric: true,
        renderCell: ({ amountGrams }) =>
          amountGrams > 0 ? markup`<b>${formatNumber(amountGrams)} g</b>` : '–',
      },
    ],
    baits
  );
}

export function renderOutages({ outages }: CustomerReport): Html {
  return renderTableSection(
    'Signal outages',
    [
      { heading: 'Trap', renderCell: row => markup`<b>${row.trapLabel}</b>` },
      {
        heading: 'Signal lost',
        width: 160,
        renderCell: row => formatPrintedTime(row.lostAt),
      },
      {
        heading: 'Signal back',
        width: 160,
        renderCell: ({ restoredAt }) =>
          restoredAt ? formatPrintedTime(restoredAt) : 'Not restored',
      },
      {
        heading: 'Duration',
        width: 100,
        isNumeric: true,
        renderCell: ({ lostAt, restoredAt }) =>
          formatResponseTime(
            restoredAt ? differenceInMinutes(restoredAt, lostAt) : null
          ),
      },
    ],
    outages
  );
}

function renderTrapNote({
  trapLabel,
  finding,
  note,
}: ReportTrapNote): HtmlValue {
  const text = joinParts([finding && findingLabels[finding], note], '. ');
  return renderUserText(markup`<b>${trapLabel}</b> ${text}`);
}

export function renderVisits({ visits }: CustomerReport): Html {
  return renderTableSection(
    'Visits',
    [
      {
        heading: 'Time',
        width: 116,
        renderCell: row => formatPrintedTime(row.at),
      },
      { heading: 'Technician', width: 112, renderCell: row => row.userName },
      {
        heading: 'Notes and findings',
        renderCell: row => [
          renderUserText(row.note),
          row.trapNotes.map(renderTrapNote),
        ],
      },
      {
        heading: 'Traps',
        width: 48,
        isNumeric: true,
        renderCell: row => formatNumber(row.trapCount),
      },
      {
        heading: 'Catches',
        width: 58,
        isNumeric: true,
        renderCell: row => renderCount(row.catchCount),
      },
    ],
    visits
  );
}
