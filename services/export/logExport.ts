import type { ExportFile } from '@/adapters/sharing';
import { MAX_PAGE_SIZE, MAX_PDF_ROW_COUNT } from '@/config/limits';
import {
  fetchLogPage,
  getLogCsvRequest,
  type LogFilter,
} from '@/services/log.service';
import type { LogEntry } from '@/types/api';
import { ApiError } from '@/types/errors';

import type { ExportContext } from './exportContext';

const CSV_PREFIX = new TextEncoder().encode('\uFEFFtime,kind,trap,text,');

export class PdfRowLimitError extends Error {
  override readonly name = 'PdfRowLimitError';
}

/** Resolves to every entry that matches `filter`, or rejects: a PDF is never cut short. */
export async function fetchPdfEntries(
  filter: LogFilter,
  { signal, onProgress }: ExportContext
): Promise<LogEntry[]> {
  const entries: LogEntry[] = [];
  let cursor: string | undefined;
  while (entries.length < MAX_PDF_ROW_COUNT) {
    const limit = Math.min(MAX_PAGE_SIZE, MAX_PDF_ROW_COUNT - entries.length);
    const page = await fetchLogPage({ ...filter, cursor, limit }, signal);
    entries.push(...page.items);
    if (!page.nextCursor) return entries;
    cursor = page.nextCursor;
    onProgress({ step: 'loading', rowCount: entries.length });
  }
  throw new PdfRowLimitError(
    `filter matches more than ${MAX_PDF_ROW_COUNT} entries`
  );
}

export async function downloadLogCsv(
  filter: LogFilter,
  baseName: string,
  { files, signal, onProgress }: ExportContext
): Promise<ExportFile> {
  // A native download reports no error body, so this call surfaces an ended session or a refused filter.
  await fetchLogPage({ ...filter, limit: 1 }, signal);

  const name = `${baseName}.csv`;
  const uri = await files
    .downloadFile({
      ...getLogCsvRequest(filter),
      fileName: name,
      signal,
      onProgress: byteCount => onProgress({ step: 'downloading', byteCount }),
    })
    .catch((error: unknown) => {
      throw new ApiError({ code: 'network', message: String(error) });
    });

  // A captive portal answers 200 with its own page.
  const firstBytes = await files.readFirstBytes(uri, CSV_PREFIX.length);
  if (!CSV_PREFIX.every((byte, index) => byte === firstBytes[index])) {
    throw new ApiError({
      code: 'unexpected_response',
      message: '/log/export returned a body without the CSV header',
    });
  }
  return { uri, name, format: 'csv' };
}
