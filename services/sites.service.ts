import type { CreateSiteRequest, Site, UpdateSiteRequest } from '@/types/api';

import { sendRequest } from './httpClient';
import { fetchAllPages, type ListQuery } from './pagination';

export function listSites(query?: ListQuery): Promise<Site[]> {
  return fetchAllPages('/sites', query);
}

export function createSite(request: CreateSiteRequest): Promise<Site> {
  return sendRequest('POST', '/sites', { data: request });
}

export function updateSite(
  id: string,
  request: UpdateSiteRequest
): Promise<Site> {
  return sendRequest('PATCH', `/sites/${id}`, { data: request });
}

export function deleteSite(id: string): Promise<void> {
  return sendRequest('DELETE', `/sites/${id}`);
}
