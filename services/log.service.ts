import { sendRequest, type RequestOptions } from '@/services/httpClient';
import { fetchPage, type PageQuery } from '@/services/pagination';
import type { LogEntry, LogKind, Page } from '@/types/api';

const EXPORT_TIMEOUT_MS = 300_000;

export interface LogFilter {
  customerId?: string;
  siteId?: string;
  trapId?: string;
  kinds?: readonly LogKind[];
  /** First and last day as YYYY-MM-DD, both inclusive, in `timeZone`. */
  from?: string;
  to?: string;
  timeZone?: string;
}

function toLogParams({ kinds, ...params }: LogFilter & PageQuery) {
  return { ...params, kind: kinds?.length ? kinds.join(',') : undefined };
}

export function fetchLogPage(
  query: LogFilter & PageQuery,
  signal?: AbortSignal
): Promise<Page<LogEntry>> {
  return fetchPage('/log', toLogParams(query), signal);
}

/** Resolves to bytes, because decoding the body as text would strip its BOM. */
export function fetchLogCsv(
  filter: LogFilter,
  options: Pick<RequestOptions, 'signal' | 'onDownloadProgress'> = {}
): Promise<ArrayBuffer> {
  return sendRequest('GET', '/log/export', {
    ...options,
    params: toLogParams(filter),
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
    isExpectedBody: (_body, contentType) => contentType.startsWith('text/csv'),
  });
}
