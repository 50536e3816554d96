import { PAGE_CONTENT_PX } from '@/theme/page';
import type { LogEntry, LogKind } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';
import { markup, type Html } from '@/utils/html';
import type { LogSelection } from '@/utils/logSelection';
import { formatDayRange, resolvePeriod } from '@/utils/period';

import {
  formatPrintedTime,
  renderDocument,
  renderMutedLine,
  renderTable,
  renderTag,
  renderUserText,
  type Column,
} from './layout';
import { LINE_HEIGHT_PX, ROW_PADDING_PX } from './styles';

interface LogDocumentInput {
  companyName: string;
  selection: LogSelection;
  entries: readonly LogEntry[];
  now: Date;
}

const kindLabels: Record<LogKind, string> = {
  notification: 'Alert',
  notification_confirmed: 'Confirmed',
  signal_restored: 'Signal',
  email_failed: 'E-mail',
  visit: 'Visit',
  visit_voided: 'Voided',
  service: 'Service',
  note: 'Note',
  position_changed: 'Position',
  counter_reset: 'Counter',
  trap_created: 'Trap',
  trap_updated: 'Trap',
  trap_deleted: 'Trap',
};

const widths = {
  time: 112,
  kind: 66,
  trap: 58,
  text: 244,
  customer: 114,
  user: 92,
};

const columns: Column<LogEntry>[] = [
  {
    heading: 'Time',
    width: widths.time,
    renderCell: ({ at }) => formatPrintedTime(at),
  },
  {
    heading: 'Type',
    width: widths.kind,
    renderCell: ({ kind }) => kindLabels[kind],
  },
  {
    heading: 'Trap',
    width: widths.trap,
    renderCell: ({ trapLabel }) => markup`<b>${trapLabel}</b>`,
  },
  {
    heading: 'Entry',
    width: widths.text,
    renderCell: ({ text, voided }) =>
      renderUserText([voided && renderTag('Void'), text]),
  },
  {
    heading: 'Customer',
    width: widths.customer,
    renderCell: ({ customerName, siteName }) => [
      customerName,
      renderMutedLine(siteName),
    ],
  },
  { heading: 'By', width: widths.user, renderCell: ({ userName }) => userName },
];

const CELL_PADDING_PX = 12;
/** Above the average, to allow for the space that word wrapping leaves. */
const CHARACTER_WIDTH_PX = 5.7;
const WIDE_CHARACTERS = /[\u2e80-\ud7ff]/g;
/** The heading row, and a margin for rows that are taller than their estimate. */
const RESERVED_HEIGHT_PX = 60;
const MASTHEAD_HEIGHT_PX = 260;

function estimateLineCount(text: string | null, columnWidth: number): number {
  const charactersPerLine =
    (columnWidth - CELL_PADDING_PX) / CHARACTER_WIDTH_PX;
  return (text?.split('\n') ?? []).reduce((lineCount, line) => {
    const characterCount = line.replace(WIDE_CHARACTERS, '..').length;
    return (
      lineCount + Math.max(1, Math.ceil(characterCount / charactersPerLine))
    );
  }, 0);
}

function estimateRowHeight(entry: LogEntry): number {
  const lineCount = Math.max(
    estimateLineCount(entry.trapLabel, widths.trap),
    estimateLineCount(entry.text, widths.text),
    estimateLineCount(entry.customerName, widths.customer) +
      estimateLineCount(entry.siteName, widths.customer),
    estimateLineCount(entry.userName, widths.user)
  );
  return lineCount * LINE_HEIGHT_PX + ROW_PADDING_PX;
}

/** WebKit does not repeat a table's header when it prints, so each page gets its own table. */
function splitIntoPages(entries: readonly LogEntry[]): LogEntry[][] {
  const pages: LogEntry[][] = [];
  let page: LogEntry[] = [];
  let usedHeight = RESERVED_HEIGHT_PX + MASTHEAD_HEIGHT_PX;
  for (const entry of entries) {
    const rowHeight = estimateRowHeight(entry);
    if (page.length > 0 && usedHeight + rowHeight > PAGE_CONTENT_PX.height) {
      pages.push(page);
      page = [];
      usedHeight = RESERVED_HEIGHT_PX;
    }
    page.push(entry);
    usedHeight += rowHeight;
  }
  return [...pages, page];
}

export function renderLogDocument({
  companyName,
  selection,
  entries,
  now,
}: LogDocumentInput): Html {
  const { customer, site, trap, types, period } = selection;
  return renderDocument({
    companyName,
    documentName: 'Log',
    title: customer?.label ?? 'All customers',
    subtitle: joinParts([
      site?.label ?? 'All sites',
      trap ? `Trap ${trap.label}` : 'All traps',
    ]),
    facts: [
      [
        'Period',
        period ? formatDayRange(resolvePeriod(period, now)) : 'All dates',
      ],
      ['Types', types?.map(type => type.label).join('; ') ?? 'All types'],
      ['Entries', `${formatNumber(entries.length)}, newest first`],
    ],
    now,
    body: splitIntoPages(entries).map(
      (pageEntries, index) =>
        markup`<div class="${index > 0 && 'new-page'}">${renderTable(columns, pageEntries)}</div>`
    ),
  });
}
