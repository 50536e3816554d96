import { describeAction } from '@/components/visits/visitWording';
import type { Customer, Visit, VisitTrap } from '@/types/api';
import { markup, type Html, type HtmlValue } from '@/utils/html';
import { countActions, countCatches } from '@/utils/service/serviceActions';

import {
  formatPrintedTime,
  renderDocument,
  renderFigures,
  renderMutedLine,
  renderTableSection,
  renderUserText,
  type Column,
} from './layout';

interface VisitDocumentInput {
  companyName: string;
  /** Absent once the customer is deleted. */
  customer: Customer | undefined;
  visit: Visit;
  now: Date;
}

const trapColumns: Column<VisitTrap>[] = [
  {
    heading: 'Trap',
    width: 150,
    renderCell: trap => [
      markup`<b>${trap.trapLabel}</b>`,
      renderMutedLine(trap.typeName),
    ],
  },
  {
    heading: 'Location',
    width: 190,
    renderCell: trap => [trap.locationNote, renderMutedLine(trap.siteName)],
  },
  {
    heading: 'Work done',
    renderCell: trap => [
      trap.actions.map(
        action => markup`<p>${describeAction(action, trap)}</p>`
      ),
      renderUserText(trap.note && markup`<b>Note:</b> ${trap.note}`),
    ],
  },
];

function renderVoidNotice({
  voidedAt,
  voidedByName,
  voidReason,
}: Visit): HtmlValue {
  return (
    voidedAt &&
    markup`<p class="box warning"><b>This visit is void.</b>
      Voided by ${voidedByName} on ${formatPrintedTime(voidedAt)}: ${voidReason}</p>`
  );
}

const signatureLines = markup`
  <section class="columns unbroken">
    <p class="signature label">Technician’s signature</p>
    <p class="signature label">Customer’s name and signature</p>
  </section>`;

export function renderVisitDocument({
  companyName,
  customer,
  visit,
  now,
}: VisitDocumentInput): Html {
  const { traps, note } = visit;
  const actionCounts = countActions(traps.map(trap => trap.actions));

  return renderDocument({
    companyName,
    documentName: 'Service report',
    title: visit.customerName,
    subtitle: customer?.addressText ?? '',
    facts: [
      ['Visit', formatPrintedTime(visit.at)],
      ['Technician', visit.userName],
      ['Contact', customer?.contactName],
    ],
    now,
    body: [
      renderVoidNotice(visit),
      traps.length > 0 &&
        renderFigures([
          { label: 'Traps', count: traps.length },
          { label: 'Inspected', count: actionCounts.inspection },
          { label: 'Emptied', count: actionCounts.emptied },
          { label: 'Catches', count: countCatches(visit) },
          { label: 'Bait changes', count: actionCounts.bait_changed },
        ]),
      note &&
        markup`<section><h2>Technician’s note</h2><p class="box user-text">${note}</p></section>`,
      renderTableSection(
        'Traps serviced',
        trapColumns,
        traps,
        'No traps were serviced on this visit.'
      ),
      signatureLines,
    ],
  });
}
