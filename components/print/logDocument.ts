import type { LogEntry, LogKind } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';
import type { Html } from '@/utils/html';
import type { LogSelection } from '@/utils/log/logSelection';
import { formatDayRange, resolvePeriod } from '@/utils/period';

import { formatPrintedTime, renderDocument } from './layout';
import { renderPagedTable, type TextColumn } from './pagedTable';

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

/** In the log of one customer, the rows name only their site. */
function createColumns(isCustomerShown: boolean): TextColumn<LogEntry>[] {
  return [
    { heading: 'Time', width: 116, getText: ({ at }) => formatPrintedTime(at) },
    { heading: 'Type', width: 66, getText: ({ kind }) => kindLabels[kind] },
    {
      heading: 'Trap',
      width: 62,
      getText: ({ trapLabel }) => trapLabel,
      isBold: true,
    },
    {
      heading: 'Entry',
      width: isCustomerShown ? 228 : 256,
      getText: ({ text, voided }) => joinParts([voided && '[Void]', text], ' '),
    },
    {
      heading: isCustomerShown ? 'Customer' : 'Site',
      width: isCustomerShown ? 120 : 92,
      getText: ({ customerName, siteName }) =>
        joinParts([isCustomerShown && customerName, siteName], ', '),
    },
    { heading: 'By', width: 94, getText: ({ userName }) => userName },
  ];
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
    title: customer?.label ?? (site || trap ? 'Log extract' : 'All customers'),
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
    body: renderPagedTable(createColumns(!customer), entries),
  });
}
