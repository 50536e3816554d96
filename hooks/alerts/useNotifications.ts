import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { useLoadState } from '@/hooks/data/useResource';
import { getPendingIds, outboxStore } from '@/stores/outboxStore';
import { notificationsStore } from '@/stores/resourceStores';
import type { Notification } from '@/types/api';

/** Open notifications, newest first, without those whose confirmation is queued. */
export function useNotifications() {
  const items = useStore(notificationsStore, state => state.items);
  const outboxItems = useStore(outboxStore, state => state.values);
  const notifications = useMemo(() => {
    const pendingIds = getPendingIds(outboxItems);
    return items.filter(item => !pendingIds.has(item.id));
  }, [items, outboxItems]);
  return { notifications, ...useLoadState(notificationsStore) };
}

/** Reports the notifications that arrive after the session's first load. */
export function useNewNotifications(
  onArrival: (notifications: Notification[]) => void
): void {
  const reportArrival = useEffectEvent(onArrival);
  useEffect(
    () =>
      notificationsStore.subscribe((state, previous) => {
        if (previous.source !== 'server') return;
        const added = state.items.filter(
          ({ id }) => !previous.itemsById.has(id)
        );
        if (added.length > 0) reportArrival(added);
      }),
    []
  );
}
