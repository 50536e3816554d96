import type { Member, UpdateMemberRequest } from '@/types/api';

import { sendRequest } from './httpClient';
import { fetchAllPages } from './pagination';

export function listMembers(): Promise<Member[]> {
  return fetchAllPages('/members');
}

export function updateMember(
  id: string,
  request: UpdateMemberRequest
): Promise<Member> {
  return sendRequest('PATCH', `/members/${id}`, { data: request });
}

export function removeMember(id: string): Promise<void> {
  return sendRequest('DELETE', `/members/${id}`);
}
