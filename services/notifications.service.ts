import type { Notification } from '@/types/api';
import { isJsonObject } from '@/utils/json';

import { sendRequest } from './httpClient';
import { fetchAllPages, type ListQuery } from './pagination';

export function listOpenNotifications(
  query?: ListQuery
): Promise<Notification[]> {
  return fetchAllPages('/notifications', { ...query, status: 'open' });
}

export function confirmNotification(
  id: string,
  clientId: string
): Promise<Notification> {
  return sendRequest('POST', `/notifications/${id}/confirm`, {
    data: { clientId },
    isExpectedBody: body => isJsonObject(body) && body.id === id,
  });
}
