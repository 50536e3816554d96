import { createStore } from 'zustand';

import type { PushPermission, PushSender } from '@/adapters/pushSender';
import { registerPushToken } from '@/services/user.service';

import { putProfile, refreshProfile, sessionStore } from './sessionStore';

export interface PushState {
  /** Null until the system has answered. */
  permission: PushPermission | null;
  deviceToken: string | null;
  /** False until the session's first registration has succeeded or failed. */
  isRegistrationSettled: boolean;
}

const INITIAL_STATE: PushState = {
  permission: null,
  deviceToken: null,
  isRegistrationSettled: false,
};

/** iOS neither resolves nor rejects a registration while Apple is unreachable. */
const REGISTRATION_TIMEOUT_MS = 20_000;

export const pushStore = createStore<PushState>(() => INITIAL_STATE);

export function resetPushState(): void {
  pushStore.setState(INITIAL_STATE);
}

function addTokenToProfile(token: string): void {
  const user = sessionStore.getState().profile?.user;
  if (!user || user.pushTokens.includes(token)) return;
  putProfile({ user: { ...user, pushTokens: [...user.pushTokens, token] } });
  // `putProfile` discards a refresh that is in flight.
  refreshProfile().catch(() => undefined);
}

/**
 * Binds this phone's token to the session. Never rejects: after a failure the
 * token is missing from `user.pushTokens`, which is what the screens report.
 */
export async function registerDevice(pushSender: PushSender): Promise<void> {
  const sessionToken = sessionStore.getState().token;
  const isSameSession = () => sessionStore.getState().token === sessionToken;
  const settleRegistration = () =>
    isSameSession() && pushStore.setState({ isRegistrationSettled: true });
  const timer = setTimeout(settleRegistration, REGISTRATION_TIMEOUT_MS);

  async function sendToken() {
    const request = await pushSender.register();
    if (!isSameSession()) return;
    pushStore.setState({ deviceToken: request.token });
    await registerPushToken(request);
    if (isSameSession()) addTokenToProfile(request.token);
  }

  await sendToken().catch(() => undefined);
  clearTimeout(timer);
  settleRegistration();
}
