import type {
  CreateTrapTypeRequest,
  TrapType,
  UpdateTrapTypeRequest,
  UplinkField,
} from '@/types/api';

import { sendRequest } from './httpClient';
import { fetchAllPages, type ListQuery } from './pagination';

export function listTrapTypes(query?: ListQuery): Promise<TrapType[]> {
  return fetchAllPages('/trap-types', query);
}

export function createTrapType(
  request: CreateTrapTypeRequest
): Promise<TrapType> {
  return sendRequest('POST', '/trap-types', { data: request });
}

export function updateTrapType(
  id: string,
  request: UpdateTrapTypeRequest
): Promise<TrapType> {
  return sendRequest('PATCH', `/trap-types/${id}`, { data: request });
}

export function listUplinkFields(id: string): Promise<UplinkField[]> {
  return fetchAllPages(`/trap-types/${id}/uplink-fields`);
}
