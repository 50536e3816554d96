import { SUMMARY_FIGURES } from '@/components/reports/reportFigures';
import type { CustomerReport } from '@/types/api';
import { joinParts } from '@/utils/formatText';
import { markup, type Html } from '@/utils/html';
import { formatDayRange } from '@/utils/period';

import {
  renderBaits,
  renderConsumables,
  renderOutages,
  renderResponseTimes,
  renderSpecies,
  renderVisits,
} from './customerTables';
import { renderDocument, renderFigures } from './layout';
import { renderMonthlyChart } from './monthlyChart';
import { renderTrapSections } from './trapSections';

const definitions = markup`
  <section class="box definitions unbroken">
    <p class="label">How to read this report</p>
    <p><b>Activations</b> are reported by the traps themselves. Resetting a trap’s counter does not change them.</p>
    <p><b>Catches</b> are counted by the technician on emptying, so they can differ from activations.</p>
    <p><b>Findings</b> are inspections that found activity or consumed bait, or a damaged, missing or inaccessible trap.</p>
    <p><b>Response times</b> run from the receipt of an activation. Emptying counts only for traps that need it.</p>
    <p><b>Outages</b> are periods in which a connected trap was silent for longer than its timeout.</p>
    <p>Visits that were voided count nowhere in this report. They remain in the log.</p>
  </section>`;

export function renderCustomerDocument(
  report: CustomerReport,
  now: Date
): Html {
  const { companyName, customer, site, summary } = report;
  return renderDocument({
    companyName,
    documentName: 'Pest control report',
    title: customer.name,
    subtitle: joinParts([
      site?.name,
      site?.addressText ?? customer.addressText,
    ]),
    facts: [
      ['Period', formatDayRange(report)],
      ['Covers', site ? 'One site' : 'All sites'],
      ['Contact', customer.contactName],
    ],
    now,
    body: [
      renderFigures(
        SUMMARY_FIGURES.map(({ key, label }) => ({
          label,
          count: summary[key],
        }))
      ),
      markup`<section><h2>Activity by month</h2>${renderMonthlyChart(report.months)}</section>`,
      markup`<div class="unbroken">${renderResponseTimes(report)}</div>`,
      markup`<div class="columns unbroken">${renderSpecies(report)}${renderConsumables(report)}</div>`,
      markup`<div class="unbroken">${renderBaits(report)}</div>`,
      renderTrapSections(report.traps),
      renderOutages(report),
      renderVisits(report),
      definitions,
    ],
  });
}
