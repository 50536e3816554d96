import { format } from 'date-fns/format';

import { logoShape } from '@/theme/logoShape';
import { brandColors, palettes } from '@/theme/palette';
import { formatNumber, joinParts } from '@/utils/formatText';
import { getDeviceTimeZone } from '@/utils/formatTime';
import {
  createCssString,
  markup,
  type Html,
  type HtmlValue,
} from '@/utils/html';

import { documentStyles, FONT_FAMILY } from './styles';

interface DocumentParts {
  companyName: string;
  /** The kind of document, such as "Service report". */
  documentName: string;
  title: string;
  subtitle: string;
  /** Labels and values under the masthead. One without a value is left out. */
  facts: [string, string | null | undefined][];
  now: Date;
  body: HtmlValue;
}

export interface Column<Row> {
  heading: string;
  /** In pixels. Columns without one share the rest. */
  width?: number;
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlValue;
}

/** "8 Jan 2027, 14:12". Paper has no "Today". */
export function formatPrintedTime(instant: string | Date): string {
  return format(instant, 'd MMM yyyy, HH:mm');
}

function renderLogo(): Html {
  const { viewBox, strokeWidth, shieldPath, signalPath, dot } = logoShape;
  const { gold, white } = brandColors;
  return markup`
    <svg width="22" height="22" viewBox="${viewBox}" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round">
      <path d="${shieldPath}" stroke="${gold}"/>
      <path d="${signalPath}" stroke="${white}"/>
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${gold}"/>
    </svg>`;
}

function renderPageRule(footerText: string): Html {
  const font = markup`font: 8.5px ${FONT_FAMILY}; color: ${palettes.light.textTertiary};`;
  return markup`
    @page {
      size: A4;
      @bottom-left { ${font} content: ${createCssString(footerText)}; }
      @bottom-right { ${font} content: "Page " counter(page) " of " counter(pages); }
    }`;
}

export function renderDocument(parts: DocumentParts): Html {
  const { companyName, documentName, title, subtitle, now, body } = parts;
  const documentTitle = joinParts([documentName, title]);
  const facts = [
    ...parts.facts,
    ['Time zone', getDeviceTimeZone()],
    ['Issued', formatPrintedTime(now)],
  ];
  return markup`<!doctype html>
    <html lang="en-GB">
    <meta charset="utf-8">
    <title>${documentTitle}</title>
    <style>${documentStyles}${renderPageRule(documentTitle)}</style>
    <header>
      <div class="company">${renderLogo()}${companyName}</div>
      <p class="label">${documentName}</p>
      <h1>${title}</h1>
      ${subtitle && markup`<p class="subtitle">${subtitle}</p>`}
    </header>
    <dl class="facts">
      ${facts.map(([label, value]) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}
    </dl>
    ${body}`;
}

export function renderFigures(
  figures: { label: string; count: number }[]
): Html {
  return markup`<div class="figures">${figures.map(
    ({ label, count }) =>
      markup`<div class="box"><b>${formatNumber(count)}</b><span class="label">${label}</span></div>`
  )}</div>`;
}

export function renderTable<Row>(
  columns: Column<Row>[],
  rows: readonly Row[]
): Html {
  const getClass = ({ isNumeric }: Column<Row>) =>
    isNumeric && markup` class="numeric"`;
  const headings = columns.map(
    column =>
      markup`<th${getClass(column)} style="width: ${column.width ? `${column.width}px` : 'auto'}">${column.heading}</th>`
  );
  const renderRow = (row: Row) =>
    markup`<tr>${columns.map(column => markup`<td${getClass(column)}>${column.renderCell(row)}</td>`)}</tr>`;
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows.map(renderRow)}</tbody></table>`;
}

/** A table under a heading. It says `emptyText` when there are no rows. */
export function renderTableSection<Row>(
  heading: string,
  columns: Column<Row>[],
  rows: readonly Row[],
  emptyText = 'None in this period.'
): Html {
  return markup`
    <section>
      <h2>${heading}</h2>
      ${rows.length > 0 ? renderTable(columns, rows) : markup`<p class="muted">${emptyText}</p>`}
    </section>`;
}

/** Zero is greyed, so that the counts that matter stand out. */
export function renderCount(count: number): Html {
  return count > 0
    ? markup`<b>${formatNumber(count)}</b>`
    : markup`<span class="muted">0</span>`;
}

/** A paragraph that keeps the line breaks that the user typed. */
export function renderUserText(text: HtmlValue): HtmlValue {
  return text && markup`<p class="user-text">${text}</p>`;
}

export function renderMutedLine(text: string | null | undefined): HtmlValue {
  return text && markup`<p class="muted">${text}</p>`;
}

export function renderTag(label: string): Html {
  return markup`<span class="tag">${label}</span> `;
}
