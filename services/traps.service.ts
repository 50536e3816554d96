import type {
  CounterResetRequest,
  CreateTrapBatchRequest,
  CreateTrapRequest,
  Page,
  Position,
  Trap,
  TrapEvent,
  TrapStatistics,
  UpdateTrapRequest,
} from '@/types/api';

import { sendRequest } from './httpClient';
import {
  fetchAllPages,
  fetchPage,
  type ListQuery,
  type PageQuery,
} from './pagination';

export function listTraps(query?: ListQuery): Promise<Trap[]> {
  return fetchAllPages('/traps', query);
}

export function createTrap(request: CreateTrapRequest): Promise<Trap> {
  return sendRequest('POST', '/traps', { data: request });
}

export function createTrapBatch(
  request: CreateTrapBatchRequest
): Promise<Page<Trap>> {
  return sendRequest('POST', '/traps/batch', { data: request });
}

export function updateTrap(
  id: string,
  request: UpdateTrapRequest
): Promise<Trap> {
  return sendRequest('PATCH', `/traps/${id}`, { data: request });
}

export function deleteTrap(id: string): Promise<void> {
  return sendRequest('DELETE', `/traps/${id}`);
}

export function setTrapPosition(id: string, position: Position): Promise<Trap> {
  return sendRequest('PUT', `/traps/${id}/position`, { data: position });
}

export function resetTrapCounter(
  id: string,
  request: CounterResetRequest
): Promise<Trap> {
  return sendRequest('POST', `/traps/${id}/counter-reset`, { data: request });
}

export function fetchTrapStatistics(
  id: string,
  timeZone: string
): Promise<TrapStatistics> {
  return sendRequest('GET', `/traps/${id}/statistics`, {
    params: { timeZone },
  });
}

export function fetchTrapEventPage(
  id: string,
  query: PageQuery
): Promise<Page<TrapEvent>> {
  return fetchPage(`/traps/${id}/events`, query);
}
