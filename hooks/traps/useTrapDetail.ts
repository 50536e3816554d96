import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { useSession } from '@/hooks/auth/useSession';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useUnsentVisits } from '@/hooks/outbox/useUnsentVisits';
import {
  summarizeUnsentVisit,
  type VisitSummary,
} from '@/hooks/visits/useVisitHistory';
import { trapsStore } from '@/stores/resourceStores';
import type { LogEntry } from '@/types/api';

import { useTrapStatistics } from './useStatistics';

export type TrapHistoryItem =
  | { type: 'unsentVisit'; id: string; visit: VisitSummary }
  | { type: 'logEntry'; id: string; entry: LogEntry };

const POLL_INTERVAL_MS = 60_000;

/** The visits that are only on this phone, then the trap's log. */
function useTrapHistory(trapId: string) {
  const { name: userName } = useSession().user;
  const unsentVisits = useUnsentVisits({ trapId });
  const log = useLogEntries(useMemo(() => ({ trapId }), [trapId]));

  const items = useMemo(
    (): TrapHistoryItem[] => [
      ...unsentVisits.map((item): TrapHistoryItem => ({
        type: 'unsentVisit',
        id: item.id,
        visit: summarizeUnsentVisit(item, userName),
      })),
      ...log.items.map((entry): TrapHistoryItem => ({
        type: 'logEntry',
        id: entry.id,
        entry,
      })),
    ],
    [log.items, unsentVisits, userName]
  );
  return { ...log, items };
}

/** Loads what Trap detail shows beyond the cached record. */
export function useTrapDetail(trapId: string) {
  const statistics = useTrapStatistics(trapId);
  const history = useTrapHistory(trapId);

  // A plain heartbeat causes no live update.
  useFocusEffect(
    useCallback(() => {
      const refreshTrap = () => void trapsStore.refresh([trapId]);
      refreshTrap();
      const timer = setInterval(refreshTrap, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [trapId])
  );

  const refresh = () =>
    Promise.all([
      trapsStore.refresh([trapId]),
      statistics.refresh(),
      history.refresh(),
    ]);

  return { statistics, history, refresh };
}
