import type { SecureStorage } from '@/adapters/secureStorage';
import { hasErrorCode } from '@/types/errors';
import { createTaskQueue } from '@/utils/async/taskQueue';

import { revokeSession } from './auth.service';

// The server sends push messages to the phone until the session is revoked.
const REVOCATION_KEY = 'trapward.revocation';

const enqueueTask = createTaskQueue();

/** Revokes the stored token. Never rejects: after a failure the token stays for the next call. */
export function sendPendingRevocation(storage: SecureStorage): Promise<void> {
  return enqueueTask(async () => {
    const token = await storage.getItem(REVOCATION_KEY);
    if (!token) return;
    await revokeSession(token).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    });
    await storage.removeItem(REVOCATION_KEY);
  }).catch(() => undefined);
}

/** Never rejects: a session that cannot be revoked expires on the server. */
export function enqueueRevocation(
  storage: SecureStorage,
  token: string
): Promise<void> {
  return enqueueTask(() => storage.setItem(REVOCATION_KEY, token)).then(
    () => sendPendingRevocation(storage),
    () => undefined
  );
}
