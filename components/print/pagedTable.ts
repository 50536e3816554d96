import { PAGE_CONTENT_PX } from '@/theme/page';
import { markup, type Html } from '@/utils/html';

import { renderTable, renderUserText, type Column } from './layout';
import { LINE_HEIGHT_PX, ROW_PADDING_PX } from './styles';

export interface TextColumn<Row> {
  heading: string;
  width: number;
  isBold?: boolean;
  getText: (row: Row) => string | null;
}

const CELL_PADDING_PX = 12;
/** A little above the average, so that an estimate errs towards a shorter page. */
const CHARACTER_WIDTH_PX = 5.4;
const DOUBLE_WIDTH_CHARACTERS = /[\u2e80-\ud7ff]/g;
/** The heading row, and a margin for rows that are taller than their estimate. */
const RESERVED_HEIGHT_PX = 70;
const MASTHEAD_HEIGHT_PX = 240;

function countWrappedLines(paragraph: string, lineLength: number): number {
  let lineCount = 1;
  let usedLength = 0;
  for (const word of paragraph.split(' ')) {
    if (usedLength > 0 && usedLength + word.length > lineLength) {
      lineCount += 1;
      usedLength = 0;
    }
    const breakCount = Math.max(0, Math.ceil(word.length / lineLength) - 1);
    lineCount += breakCount;
    usedLength += word.length - breakCount * lineLength + 1;
  }
  return lineCount;
}

function estimateLineCount(text: string, columnWidth: number): number {
  const lineLength = Math.floor(
    (columnWidth - CELL_PADDING_PX) / CHARACTER_WIDTH_PX
  );
  return text
    .replace(DOUBLE_WIDTH_CHARACTERS, '..')
    .split('\n')
    .reduce(
      (sum, paragraph) => sum + countWrappedLines(paragraph, lineLength),
      0
    );
}

function splitIntoPages<Row>(
  columns: TextColumn<Row>[],
  rows: readonly Row[]
): Row[][] {
  const pages: Row[][] = [];
  let page: Row[] = [];
  let usedHeight = RESERVED_HEIGHT_PX + MASTHEAD_HEIGHT_PX;
  for (const row of rows) {
    const lineCounts = columns.map(({ getText, width }) =>
      estimateLineCount(getText(row) ?? '', width)
    );
    const rowHeight = Math.max(...lineCounts) * LINE_HEIGHT_PX + ROW_PADDING_PX;
    if (page.length > 0 && usedHeight + rowHeight > PAGE_CONTENT_PX.height) {
      pages.push(page);
      page = [];
      usedHeight = RESERVED_HEIGHT_PX;
    }
    page.push(row);
    usedHeight += rowHeight;
  }
  return [...pages, page];
}

/**
 * A table that starts under the masthead and has its header on every page. iOS
 * cannot be relied on to repeat a header, so each page gets a table of its own.
 * A page that exceeds its estimate flows on to another and loses nothing.
 */
export function renderPagedTable<Row>(
  columns: TextColumn<Row>[],
  rows: readonly Row[]
): Html[] {
  const tableColumns = columns.map(
    ({ heading, width, isBold, getText }): Column<Row> => ({
      heading,
      width,
      renderCell: row =>
        isBold ? markup`<b>${getText(row)}</b>` : renderUserText(getText(row)),
    })
  );
  return splitIntoPages(columns, rows).map(
    (pageRows, index) =>
      markup`<div class="${index > 0 && 'new-page'}">${renderTable(tableColumns, pageRows)}</div>`
  );
}
