import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';

import type { Account } from '@/dev/backend/apiAccount';
import { signInWithPassword } from '@/services/auth.service';
import { axiosClient } from '@/services/httpClient';
import { isPending, outboxStore } from '@/stores/outboxStore';
import {
  restoreSession,
  sessionStore,
  startSession,
  unloadSession,
} from '@/stores/sessionStore';
import { startSynchronizer, synchronizeNow } from '@/stores/synchronizer';

import { relayExchange, startFaultProxy, type Fault } from './faultProxy';
import { createMemoryStorage } from './memoryStorage';

const TEST_REQUEST_TIMEOUT_MS = 1500;

export const FAULT_NAMES = [
  'response lost after the commit',
  'timeout',
  'status 500',
  'status 429',
  'captive portal page',
  'proxy error page',
  'expired session',
  'restart in mid-send',
] as const;

export type FaultName = (typeof FAULT_NAMES)[number];

function respondWith(
  status: number,
  body: string | object,
  headers = {}
): Fault {
  return ({ response }) =>
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

function createFaults(
  serverUrl: string,
  restartApp: () => Promise<void>
): Record<FaultName, Fault> {
  return {
    'response lost after the commit': async ({ forward, response }) => {
      await forward();
      response.destroy();
    },
    timeout: ({ forward }) => forward(),
    'status 500': respondWith(500, { code: 'internal', message: 'injected' }),
    'status 429': respondWith(
      429,
      { code: 'throttled', message: 'injected' },
      { 'Retry-After': '1' }
    ),
    'captive portal page': respondWith(200, '<html>Guest Wi-Fi</html>'),
    'proxy error page': respondWith(403, '<html>Blocked</html>'),
    'expired session': async exchange => {
      const headers = {
        Authorization: exchange.request.headers.authorization ?? '',
      };
      await fetch(`${serverUrl}/auth/logout`, { method: 'POST', headers });
      await relayExchange(exchange);
    },
    'restart in mid-send': async ({ forward, response }) => {
      await forward();
      await restartApp();
      response.destroy();
    },
  };
}

/** The app's data layer without screens, signed in and behind a fault proxy. */
export async function startFaultyDevice(serverUrl: string, account: Account) {
  const proxy = await startFaultProxy(serverUrl);
  const secureStorage = createMemoryStorage();
  Object.assign(Constants.expoConfig?.extra ?? {}, { apiUrl: proxy.url });
  axiosClient.defaults.timeout = TEST_REQUEST_TIMEOUT_MS;

  let stopSynchronizer: (() => void) | undefined;
  const unsubscribe = sessionStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    stopSynchronizer?.();
    stopSynchronizer = token ? startSynchronizer(token) : undefined;
  });

  async function restartApp() {
    await unloadSession();
    await restoreSession(secureStorage);
  }

  async function signIn({ email, password }: Account = account) {
    axiosClient.defaults.timeout = 0;
    const session = await signInWithPassword({ email, password });
    axiosClient.defaults.timeout = TEST_REQUEST_TIMEOUT_MS;
    await startSession(session);
  }

  /** Acts as a user who signs in when asked and keeps returning to the app. */
  function drainOutbox() {
    return waitFor(
      async () => {
        if (sessionStore.getState().status === 'signedOut') await signIn();
        await synchronizeNow();
        expect(sessionStore.getState().status).toBe('signedIn');
        expect(outboxStore.getState().values.filter(isPending)).toEqual([]);
      },
      { timeout: 90_000 }
    );
  }

  async function stop() {
    await unloadSession();
    unsubscribe();
    proxy.stop();
    await AsyncStorage.clear();
  }

  const faults = createFaults(serverUrl, restartApp);
  await restartApp();
  await signIn();

  return {
    remainingFaults: proxy.faults,
    injectFaults: (names: readonly FaultName[]) =>
      proxy.faults.push(...names.map(name => faults[name])),
    signIn,
    restartApp,
    drainOutbox,
    stop,
  };
}

export type FaultyDevice = Awaited<ReturnType<typeof startFaultyDevice>>;
