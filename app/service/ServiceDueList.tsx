import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ListContent,
  PendingContent,
  ScrollContent,
} from '@/components/layout';
import { ServiceDueHeader } from '@/components/service/ServiceDueHeader';
import { ServiceDueRow } from '@/components/service/ServiceDueRow';
import {
  EmptyState,
  GroupedItem,
  Icon,
  ListGroup,
  ListRow,
} from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { useSites } from '@/hooks/customers/useSites';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { usePendingTrapIds } from '@/hooks/outbox/useUnsentVisits';
import { useServiceDue } from '@/hooks/service/useServiceDue';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import { useNow } from '@/hooks/useNow';
import { useVisitDrafts } from '@/hooks/visits/useVisitDrafts';
import { spacing } from '@/theme';
import type { ServiceNeed, Trap } from '@/types/api';
import { formatCount } from '@/utils/formatText';
import {
  createServiceDueRows,
  describeSupplies,
  type ServiceDueListRow,
} from '@/utils/service/serviceDue';

export function ServiceDueList() {
  const navigation = useNavigation();
  const now = useNow();
  const { isOwner } = useSession();
  const requireConnection = useRequireConnection();
  const { dueTraps, hasTraps, status, error, refresh } = useServiceDue();
  const { customersById } = useCustomers();
  const { sitesById } = useSites();
  const { trapTypesById } = useTrapTypes();
  const drafts = useVisitDrafts();
  const pendingTrapIds = usePendingTrapIds();
  const [expandedCustomerIds, setExpandedCustomerIds] = useState<string[]>([]);
  const rows = useMemo(
    () => createServiceDueRows(dueTraps, expandedCustomerIds),
    [dueTraps, expandedCustomerIds]
  );

  // Only the owner can change a mapping; Trap detail explains that to the others.
  const openTrap = useCallback(
    (trap: Trap, need: ServiceNeed) =>
      need.kind === 'detection' && isOwner
        ? requireConnection('Setting up detection') &&
          navigation.navigate('UplinkMapping', { typeId: trap.typeId })
        : navigation.navigate('TrapDetail', { trapId: trap.id }),
    [navigation, isOwner, requireConnection]
  );

  function renderRow({
    item: row,
    index,
  }: ListRenderItemInfo<ServiceDueListRow>) {
    switch (row.type) {
      case 'customer':
        return (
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
        );
      case 'trap':
        return (
          <GroupedItem isFirst={row.isFirst} isLast={row.isLast}>
            <ServiceDueRow
              trap={row.trap}
              need={row.mostUrgentNeed}
              trapType={trapTypesById.get(row.trap.typeId)}
              siteName={sitesById.get(row.trap.siteId ?? '')?.name}
              hasPendingVisit={pendingTrapIds.has(row.id)}
              now={now}
              onPress={openTrap}
            />
          </GroupedItem>
        );
      case 'expander':
        return (
          <GroupedItem isFirst={false} isLast>
            <ListRow
              title={`Show ${formatCount(row.hiddenCount, 'more trap')}`}
              trailing={
                <Icon name="chevron-down" size={18} color="textTertiary" />
              }
              onPress={() => setExpandedCustomerIds(ids => [...ids, row.id])}
            />
          </GroupedItem>
        );
    }
  }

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
  const hasSeveralSupplyLists =
    rows.filter(row => row.type === 'customer' && row.supplies).length > 1;
  return (
    <ListContent
      ListHeaderComponent={
        hasSeveralSupplyLists ? (
          <View style={styles.total}>
            <ListGroup>
              <ListRow
                icon="briefcase-outline"
                title="To bring, for all customers"
                subtitle={describeSupplies(dueTraps)}
              />
            </ListGroup>
          </View>
        ) : null
      }
      data={rows}
      keyExtractor={row => `${row.type}:${row.id}`}
      getItemType={row => row.type}
      onRefresh={refresh}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ total: { paddingBottom: spacing.lg } });
