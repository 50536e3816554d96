import type { CreateVisitRequest, Page, Visit } from '@/types/api';
import { isJsonObject } from '@/utils/json';

import { sendRequest } from './httpClient';
import { fetchAllPages, fetchPage, type PageQuery } from './pagination';

export function fetchVisitPage(
  query: PageQuery & { customerId?: string }
): Promise<Page<Visit>> {
  return fetchPage('/visits', query);
}

export function listVisitsByIds(ids: readonly string[]): Promise<Visit[]> {
  return fetchAllPages('/visits', { ids });
}

export function fetchVisit(id: string): Promise<Visit> {
  return sendRequest('GET', `/visits/${id}`);
}

export function createVisit(request: CreateVisitRequest): Promise<Visit> {
  return sendRequest('POST', '/visits', {
    data: request,
    isExpectedBody: body =>
      isJsonObject(body) && body.clientId === request.clientId,
  });
}

export function voidVisit(id: string, reason: string): Promise<Visit> {
  return sendRequest('POST', `/visits/${id}/void`, { data: { reason } });
}
