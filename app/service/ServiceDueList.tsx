import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import {
  ListContent,
  PendingContent,
  ScrollContent,
} from '@/components/layout';
import { ServiceDueHeader } from '@/components/service/ServiceDueHeader';
import { ServiceDueRow } from '@/components/service/ServiceDueRow';
import { EmptyState, GroupedItem } from '@/components/ui';
import { useCustomers } from '@/hooks/useCustomers';
import { useNow } from '@/hooks/useNow';
import { useServiceDue } from '@/hooks/useServiceDue';
import { useSession } from '@/hooks/useSession';
import { useSites } from '@/hooks/useSites';
import { useTrapTypes } from '@/hooks/useTrapTypes';
import { useWaitingTrapIds } from '@/hooks/useUnsentVisits';
import { useVisitDrafts } from '@/hooks/useVisitDrafts';
import type { ServiceNeed, Trap } from '@/types/api';
import {
  describeSupplies,
  groupDueTraps,
  type DueTrap,
} from '@/utils/serviceDue';

type Row =
  | { type: 'customer'; id: string; supplies: string }
  | ({ type: 'trap'; id: string; isFirst: boolean; isLast: boolean } & DueTrap);

function createRows(
  traps: readonly Trap[],
  waitingTrapIds: ReadonlySet<string>
): Row[] {
  return [...groupDueTraps(traps)].flatMap(([customerId, dueTraps]): Row[] => [
    {
      type: 'customer',
      id: customerId,
      supplies: describeSupplies(
        dueTraps
          .map(({ trap }) => trap)
          .filter(trap => !waitingTrapIds.has(trap.id))
      ),
    },
    ...dueTraps.map(({ trap, mostUrgentNeed }, index): Row => ({
      type: 'trap',
      id: trap.id,
      trap,
      mostUrgentNeed,
      isFirst: index === 0,
      isLast: index === dueTraps.length - 1,
    })),
  ]);
}

export function ServiceDueList() {
  const navigation = useNavigation();
  const now = useNow();
  const { isOwner } = useSession();
  const { dueTraps, hasTraps, status, error, refresh } = useServiceDue();
  const { customersById } = useCustomers();
  const { sitesById } = useSites();
  const { trapTypesById } = useTrapTypes();
  const drafts = useVisitDrafts();
  const waitingTrapIds = useWaitingTrapIds();
  const rows = useMemo(
    () => createRows(dueTraps, waitingTrapIds),
    [dueTraps, waitingTrapIds]
  );

  // Only the owner can change a mapping; Trap detail explains that to the others.
  const openTrap = useCallback(
    (trap: Trap, need: ServiceNeed) =>
      need.kind === 'detection' && isOwner
        ? navigation.navigate('UplinkMapping', { typeId: trap.typeId })
        : navigation.navigate('TrapDetail', { trapId: trap.id }),
    [navigation, isOwner]
  );

  if (status !== 'ready') {
    return <PendingContent subject="traps" error={error} onRetry={refresh} />;
  }
  if (rows.length === 0) {
    return (
      <ScrollContent onRefresh={refresh}>
        <EmptyState
          icon="checkmark-done-outline"
          tone={hasTraps ? 'success' : 'brand'}
          title="No service due"
          message="Traps that need emptying, gas, bait, a battery or an inspection show up here."
        />
      </ScrollContent>
    );
  }
  return (
    <ListContent
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      onRefresh={refresh}
      renderItem={({ item: row, index }) =>
        row.type === 'customer' ? (
          <ServiceDueHeader
            customerName={customersById.get(row.id)?.name ?? 'Customer'}
            supplies={row.supplies}
            hasDraft={drafts.some(draft => draft.customerId === row.id)}
            isFirst={index === 0}
            onOpenVisit={() =>
              navigation.navigate('VisitForm', {
                customerId: row.id,
                selectDue: true,
              })
            }
          />
        ) : (
          <GroupedItem isFirst={row.isFirst} isLast={row.isLast}>
            <ServiceDueRow
              trap={row.trap}
              need={row.mostUrgentNeed}
              trapType={trapTypesById.get(row.trap.typeId)}
              siteName={sitesById.get(row.trap.siteId ?? '')?.name}
              isWaiting={waitingTrapIds.has(row.id)}
              now={now}
              onPress={openTrap}
            />
          </GroupedItem>
        )
      }
    />
  );
}
