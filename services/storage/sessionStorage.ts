import { z } from 'zod';

import type { SecureStorage } from '@/adapters/secureStorage';
import type { Company, Session, User } from '@/types/api';
import { StorageError } from '@/types/errors';
import { hasRecordId, parseJson } from '@/utils/json';

// The profile is stored with the token, so that an offline start does not depend on the cache.
const SESSION_KEY = 'trapward.session';

const sessionSchema = z.object({
  token: z.string(),
  user: z.custom<User>(hasRecordId),
  company: z.custom<Company>(hasRecordId),
});

/** Resolves to null when no session is stored or the keystore cannot decrypt it. */
export async function readSession(
  storage: SecureStorage
): Promise<Session | null> {
  const text = await storage.getItem(SESSION_KEY).catch(() => null);
  return sessionSchema.safeParse(parseJson(text ?? '')).data ?? null;
}

export async function writeSession(
  storage: SecureStorage,
  session: Session
): Promise<void> {
  // Push tokens are unbounded, and some keychains refuse values over 2 KB.
  const user: User = { ...session.user, pushTokens: [] };
  const text = JSON.stringify({
    token: session.token,
    user,
    company: session.company,
  });
  await storage.setItem(SESSION_KEY, text).catch((cause: unknown) => {
    throw new StorageError(`writing ${SESSION_KEY} failed`, { cause });
  });
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
