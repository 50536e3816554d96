import { confirmNotification } from '@/services/notifications.service';
import { createVisit } from '@/services/visits.service';
import type { Visit } from '@/types/api';
import { ApiError, hasErrorCode, isConnectionError } from '@/types/errors';

import type { OutboxItem } from './outboxFormat';

export type SendResult =
  | { outcome: 'visit_stored'; visit: Visit }
  | { outcome: 'confirmed' }
  | { outcome: 'already_confirmed'; confirmedByName?: string }
  | { outcome: 'rejected'; error: ApiError }
  | { outcome: 'failed'; error: unknown };

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

// A 4xx page from a proxy or a captive portal is a connection error, not a rejection.
function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isConnectionError(error)) return false;
  const status = error.status ?? 0;
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

export async function sendOutboxItem(item: OutboxItem): Promise<SendResult> {
  try {
    if (item.kind === 'visit') {
      return {
        outcome: 'visit_stored',
        visit: await createVisit(item.request),
      };
    }
    await confirmNotification(item.id, item.clientId);
    return { outcome: 'confirmed' };
  } catch (error) {
    if (hasErrorCode(error, 'already_confirmed')) {
      return {
        outcome: 'already_confirmed',
        confirmedByName: error.confirmedByName,
      };
    }
    return isRejection(error)
      ? { outcome: 'rejected', error }
      : { outcome: 'failed', error };
  }
}
