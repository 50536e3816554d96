import { useCallback, useEffect, useRef, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { enqueueConfirmations } from '@/stores/outboxStore';
import type { Notification } from '@/types/api';
import { describeError } from '@/utils/describeError';
import { playSuccessHaptic } from '@/utils/haptics';

const SECOND_TAP_TIMEOUT_MS = 6000;
/** The next alert moves under the finger, where a double tap would confirm it unseen. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export function useConfirmAlerts() {
  const showToast = useToast();
  const lastTapAt = useRef(-Infinity);

  return useCallback(
    async (notifications: readonly Notification[]) => {
      const now = performance.now();
      if (now - lastTapAt.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastTapAt.current = now;
      await enqueueConfirmations(notifications).then(
        playSuccessHaptic,
        (error: unknown) =>
          showToast({ message: describeError(error), tone: 'danger' })
      );
    },
    [showToast]
  );
}

/** The second tap confirms only what was listed at the first, never an alert that arrived in between. */
export function useConfirmAll(notifications: readonly Notification[]) {
  const confirmAlerts = useConfirmAlerts();
  const [armedIds, setArmedIds] = useState<ReadonlySet<string> | null>(null);
  const armedNotifications = armedIds
    ? notifications.filter(({ id }) => armedIds.has(id))
    : [];

  useEffect(() => {
    if (!armedIds) return undefined;
    const timer = setTimeout(() => setArmedIds(null), SECOND_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [armedIds]);

  function pressConfirmAll() {
    if (armedNotifications.length === 0) {
      setArmedIds(new Set(notifications.map(({ id }) => id)));
      return;
    }
    setArmedIds(null);
    void confirmAlerts(armedNotifications);
  }

  return { armedCount: armedNotifications.length, pressConfirmAll };
}
