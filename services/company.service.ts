import type { Company, UpdateCompanyRequest } from '@/types/api';
import { hasRecordId } from '@/utils/json';

import { sendRequest } from './httpClient';

export function fetchCompany(): Promise<Company> {
  return sendRequest('GET', '/company', { isExpectedBody: hasRecordId });
}

export function updateCompany(request: UpdateCompanyRequest): Promise<Company> {
  return sendRequest('PATCH', '/company', { data: request });
}

export function transferOwnership(userId: string): Promise<void> {
  return sendRequest('PUT', '/company/owner', { data: { userId } });
}
