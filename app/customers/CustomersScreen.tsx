import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomerCard } from '@/components/customers/CustomerCard';
import { SearchField } from '@/components/forms';
import {
  ListContent,
  PageHeader,
  PendingContent,
  Screen,
  ScrollContent,
} from '@/components/layout';
import {
  Button,
  EmptyState,
  IconButton,
  NoResultsState,
  SectionLabel,
} from '@/components/ui';
import {
  useCustomerList,
  type CustomerListItem,
} from '@/hooks/customers/useCustomerList';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { usePendingTrapIds } from '@/hooks/outbox/useUnsentVisits';
import { spacing } from '@/theme';
import type { Customer } from '@/types/api';
import type { TabScreenProps } from '@/types/navigation';
import { formatCount, joinParts } from '@/utils/formatText';

import { TrapListItem } from './TrapListItem';

export function CustomersScreen({ navigation }: TabScreenProps<'Customers'>) {
  const requireConnection = useRequireConnection();
  const pendingTrapIds = usePendingTrapIds();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { items, customerCount, trapCount, status, error, refresh } =
    useCustomerList(deferredQuery);
  const hasCustomers = status === 'ready' && customerCount > 0;

  const openCustomer = useCallback(
    ({ id }: Customer) =>
      navigation.navigate('CustomerDetail', { customerId: id }),
    [navigation]
  );

  function addCustomer() {
    if (!requireConnection('Adding a customer')) return;
    setQuery('');
    navigation.navigate('CustomerForm');
  }

  function renderItem({ item }: { item: CustomerListItem }) {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionLabel title={item.title} />
          </View>
        );
      case 'customer':
        return (
          <View style={styles.card}>
            <CustomerCard {...item} onPress={openCustomer} />
          </View>
        );
      case 'trap':
        return (
          <TrapListItem
            item={item}
            hasPendingVisit={pendingTrapIds.has(item.id)}
          />
        );
    }
  }

  return (
    <Screen
      header={
        <PageHeader
          title="Customers"
          subtitle={joinParts([
            hasCustomers && formatCount(customerCount, 'customer'),
            hasCustomers && formatCount(trapCount, 'trap'),
          ])}
          action={
            <IconButton
              variant="primary"
              icon="add"
              accessibilityLabel="Add customer"
              onPress={addCustomer}
            />
          }
        />
      }
      toolbar={
        hasCustomers && (
          <SearchField
            label="Search customers or traps"
            query={query}
            onChange={setQuery}
          />
        )
      }
    >
      {status !== 'ready' && (
        <PendingContent subject="customers" error={error} onRetry={refresh} />
      )}
      {status === 'ready' && !hasCustomers && (
        <ScrollContent onRefresh={refresh}>
          <EmptyState
            icon="business-outline"
            title="No customers yet"
            message="Add the first place you look after. Its traps come next."
          >
            <Button
              icon="add"
              label="Add your first customer"
              onPress={addCustomer}
            />
          </EmptyState>
        </ScrollContent>
      )}
      {hasCustomers && (
        <ListContent
          // Each search starts at the top of its results.
          key={deferredQuery}
          data={items}
          keyExtractor={item => item.id}
          getItemType={item => item.type}
          renderItem={renderItem}
          onRefresh={refresh}
          ListEmptyComponent={<NoResultsState query={deferredQuery} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.md },
});
