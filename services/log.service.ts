import type { LogEntry, LogKind, Page } from '@/types/api';

import { createDownloadRequest } from './httpClient';
import { fetchPage, type PageQuery } from './pagination';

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

export function getLogCsvRequest(filter: LogFilter) {
  return createDownloadRequest('/log/export', toLogParams(filter));
}
