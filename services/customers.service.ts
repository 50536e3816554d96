import type {
  CreateCustomerRequest,
  Customer,
  CustomerReport,
  CustomerStatistics,
  UpdateCustomerRequest,
} from '@/types/api';

import { sendRequest } from './httpClient';
import { fetchAllPages, type ListQuery } from './pagination';

export function listCustomers(query?: ListQuery): Promise<Customer[]> {
  return fetchAllPages('/customers', query);
}

export function createCustomer(
  request: CreateCustomerRequest
): Promise<Customer> {
  return sendRequest('POST', '/customers', { data: request });
}

export function updateCustomer(
  id: string,
  request: UpdateCustomerRequest
): Promise<Customer> {
  return sendRequest('PATCH', `/customers/${id}`, { data: request });
}

export function deleteCustomer(id: string): Promise<void> {
  return sendRequest('DELETE', `/customers/${id}`);
}

export function fetchCustomerStatistics(
  id: string,
  timeZone: string
): Promise<CustomerStatistics> {
  return sendRequest('GET', `/customers/${id}/statistics`, {
    params: { timeZone },
  });
}

export function fetchCustomerReport(
  id: string,
  query: { from: string; to: string; timeZone: string; siteId?: string },
  signal?: AbortSignal
): Promise<CustomerReport> {
  return sendRequest('GET', `/customers/${id}/report`, {
    params: query,
    signal,
  });
}
