import { AppState } from 'react-native';

import { openLiveConnection } from '@/services/liveUpdates';
import { subscribeToNetwork } from '@/services/networkMonitor';
import type { LiveResource } from '@/types/api';
import { createBackoffTimer } from '@/utils/async/backoffTimer';

import { changeEvents } from './changeEvents';
import { connectionStore, setIsOnline } from './connectionStore';
import { senderStore, startOutboxSender } from './outboxSender';
import { resourceStores } from './resourceStores';
import { refreshProfile } from './sessionStore';

const MAX_CATCH_UP_DELAY_MS = 30_000;
/** Heartbeats and due dates change traps without a live update. */
const REFRESH_INTERVAL_MS = 15 * 60_000;

const stores = Object.values(resourceStores);
let catchUpActiveSession: (() => Promise<void>) | undefined;

/** Sends the outbox and refreshes everything, without waiting for a timer. */
export async function synchronizeNow(): Promise<void> {
  await catchUpActiveSession?.();
}

function hasFailedStore(): boolean {
  return stores.some(store => store.getState().error !== null);
}

async function refreshResource(
  resource: LiveResource,
  ids?: readonly string[]
): Promise<void> {
  // A change of members includes the user's own role and alert settings.
  if (resource === 'company' || resource === 'members') await refreshProfile();
  // A newer server may announce a resource that this build does not store.
  if (resource !== 'company') await resourceStores[resource]?.refresh(ids);
}

/** Keeps the stores current and the outbox moving. Returns the function that stops it. */
export function startSynchronizer(token: string): () => void {
  let isStopped = false;
  let activeProbe: Promise<boolean> | null = null;
  const sender = startOutboxSender();
  const retryTimer = createBackoffTimer(catchUp, MAX_CATCH_UP_DELAY_MS);

  function scheduleRetry() {
    if (!isStopped) retryTimer.schedule();
  }

  // Triggers that arrive during the probe share it, and so share one refresh.
  function probeServer(): Promise<boolean> {
    activeProbe ??= refreshProfile()
      .then(
        () => true,
        () => false
      )
      .finally(() => {
        activeProbe = null;
      });
    return activeProbe;
  }

  async function catchUp() {
    const isReachable = await probeServer();
    if (isStopped) return;
    // Without any data, a store must fail too, or its screen would load forever.
    const staleStores = stores.filter(
      store => isReachable || !store.getState().source
    );
    const refreshes = staleStores.map(store => store.refresh());
    if (isReachable) {
      changeEvents.emit({});
      refreshes.push(sender.sendNow());
    }
    await Promise.all(refreshes);
    if (!isReachable || hasFailedStore()) scheduleRetry();
    else if (
      connectionStore.getState().isOnline &&
      !senderStore.getState().failure
    )
      retryTimer.reset();
  }

  function restartCatchUp() {
    retryTimer.reset();
    return catchUp();
  }

  const liveConnection = openLiveConnection(token, {
    onReady: restartCatchUp,
    // The probe tells an outage from a refused token, and polls while sockets are blocked.
    onDisconnect: scheduleRetry,
    onChange: (resource, ids) => {
      changeEvents.emit({ resource, ids });
      refreshResource(resource, ids).catch(scheduleRetry);
    },
  });

  function resume() {
    liveConnection.verify();
    return restartCatchUp();
  }

  const refreshTimer = setInterval(catchUp, REFRESH_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') void resume();
    else stores.forEach(store => store.flushCache());
  });
  const unsubscribeFunctions = [
    subscribeToNetwork(isConnected =>
      isConnected ? resume() : setIsOnline(false)
    ),
    connectionStore.subscribe(({ isOnline }) => !isOnline && scheduleRetry()),
    ...stores.map(store =>
      store.subscribe(() => hasFailedStore() && scheduleRetry())
    ),
  ];
  catchUpActiveSession = resume;
  void catchUp();

  return () => {
    isStopped = true;
    catchUpActiveSession = undefined;
    clearInterval(refreshTimer);
    retryTimer.cancel();
    appStateSubscription.remove();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    liveConnection.close();
    sender.stop();
  };
}
