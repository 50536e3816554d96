import type { Invite } from '@/types/api';

import { sendRequest } from './httpClient';
import { fetchAllPages } from './pagination';

export function listInvites(): Promise<Invite[]> {
  return fetchAllPages('/invites');
}

export function createInvite(email: string): Promise<Invite> {
  return sendRequest('POST', '/invites', { data: { email } });
}

export function resendInvite(id: string): Promise<Invite> {
  return sendRequest('POST', `/invites/${id}/resend`);
}

export function revokeInvite(id: string): Promise<void> {
  return sendRequest('DELETE', `/invites/${id}`);
}
