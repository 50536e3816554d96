import { createStore } from 'zustand';

import type { SecureStorage } from '@/adapters/secureStorage';
import { fetchCompany } from '@/services/company.service';
import { refusedTokenEvents, setSessionToken } from '@/services/httpClient';
import {
  enqueueRevocation,
  sendPendingRevocation,
} from '@/services/sessionRevocation';
import { clearCache } from '@/services/storage/recordCache';
import {
  readSession,
  removeSession,
  writeSession,
} from '@/services/storage/sessionStorage';
import {
  getUserKeyPrefix,
  removeKeysByPrefix,
} from '@/services/storage/storageKeys';
import { fetchCurrentUser } from '@/services/user.service';
import type { Session } from '@/types/api';
import { createTaskQueue } from '@/utils/async/taskQueue';
import { reuseIfEqual } from '@/utils/collections';

import { outboxStore, removeQueuedDrafts } from './outboxStore';
import { preferencesStore } from './preferencesStore';
import { resourceStores } from './resourceStores';
import { visitDraftsStore } from './visitDraftsStore';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Outlives the sign-out, because signed-in screens render once more while they unmount. */
  profile: Profile | null;
  token: string | null;
  /** Set when the server ended the session. */
  expiry: { email: string; unsentCount: number } | null;
}

export type Profile = Omit<Session, 'token'>;

export const sessionStore = createStore<SessionState>(() => ({
  status: 'restoring',
  profile: null,
  token: null,
  expiry: null,
}));

const userStores = [
  outboxStore,
  visitDraftsStore,
  preferencesStore,
  ...Object.values(resourceStores),
];
const enqueueTask = createTaskQueue();
let secureStorage: SecureStorage;
let profileRevision = 0;

async function openSession({ token, user, company }: Session): Promise<void> {
  setSessionToken(token);
  await Promise.all(userStores.map(store => store.open(user.id)));
  await removeQueuedDrafts();
  sessionStore.setState({
    status: 'signedIn',
    profile: { user, company },
    token,
    expiry: null,
  });
}

function closeSession(state: Partial<SessionState>): void {
  setSessionToken(null);
  sessionStore.setState({ token: null, expiry: null, ...state });
  userStores.forEach(store => store.close());
}

// The outbox and the drafts stay on the phone until their user signs in again.
async function endSession(expiry: SessionState['expiry']): Promise<void> {
  closeSession({ status: 'signedOut', expiry });
  await Promise.allSettled([removeSession(secureStorage), clearCache()]);
}

/** Opens the stored session and its local data. Needs no network. */
export function restoreSession(storage: SecureStorage): Promise<void> {
  return enqueueTask(async () => {
    secureStorage = storage;
    void sendPendingRevocation(storage);
    const session = await readSession(storage);
    if (!session) return closeSession({ status: 'signedOut' });
    return openSession(session).catch(() =>
      closeSession({ status: 'signedOut' })
    );
  });
}

/** Drops the session from memory and leaves storage as it is. */
export function unloadSession(): Promise<void> {
  return enqueueTask(async () => closeSession({ status: 'restoring' }));
}

export function startSession(session: Session): Promise<void> {
  return enqueueTask(async () => {
    void sendPendingRevocation(secureStorage);
    await writeSession(secureStorage, session);
    await openSession(session);
  });
}

/** Signs out at once, offline too: the server's answer is not awaited. */
export function signOut(): Promise<void> {
  return enqueueTask(async () => {
    const { token } = sessionStore.getState();
    await endSession(null);
    if (token) void enqueueRevocation(secureStorage, token);
  });
}

/** Ends the session of a deleted account, and removes its outbox and drafts too. */
export function eraseSession(): Promise<void> {
  return enqueueTask(async () => {
    const { profile } = sessionStore.getState();
    await endSession(null);
    if (profile) await removeKeysByPrefix(getUserKeyPrefix(profile.user.id));
  });
}

/** Shows and persists a changed user or company. */
export function putProfile(changes: Partial<Profile>): void {
  const { profile: previous, token } = sessionStore.getState();
  if (!previous || !token) return;
  profileRevision += 1;
  const profile = reuseIfEqual(previous, { ...previous, ...changes });
  if (profile === previous) return;
  sessionStore.setState({ profile });
  // After a failed write, the next start shows the previous profile until it refreshes.
  enqueueTask(async () => {
    if (sessionStore.getState().token !== token) return;
    await writeSession(secureStorage, { ...profile, token });
  }).catch(() => undefined);
}

/** Rejects when the server cannot be reached. */
export async function refreshProfile(): Promise<void> {
  const { token } = sessionStore.getState();
  profileRevision += 1;
  const revision = profileRevision;
  const [user, company] = await Promise.all([
    fetchCurrentUser(),
    fetchCompany(),
  ]);
  if (revision === profileRevision && token === sessionStore.getState().token) {
    putProfile({ user, company });
  }
}

refusedTokenEvents.subscribe(refusedToken => {
  void enqueueTask(async () => {
    const { token, profile } = sessionStore.getState();
    if (token !== refusedToken || !profile) return;
    const unsentCount = outboxStore.getState().values.length;
    await endSession({ email: profile.user.email, unsentCount });
  });
});
