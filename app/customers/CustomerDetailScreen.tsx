import { useDeferredValue, useState } from 'react';

import { SiteHeader } from '@/components/customers/SiteHeader';
import { SearchField } from '@/components/forms';
import { Footer, ListContent, Screen, StackHeader } from '@/components/layout';
import { Button, IconButton, NoResultsState } from '@/components/ui';
import { useCustomerNavigation } from '@/hooks/customers/useCustomerNavigation';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useCustomerTrapList } from '@/hooks/customers/useCustomerTrapList';
import { usePendingTrapIds } from '@/hooks/outbox/useUnsentVisits';
import type { Customer } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';

import { CustomerMenu } from './CustomerMenu';
import { CustomerOverview, type CustomerSegment } from './CustomerOverview';
import { MissingCustomerScreen } from './MissingCustomerScreen';
import { TrapListFooter } from './TrapListFooter';
import { TrapListItem } from './TrapListItem';

const MAX_TRAP_COUNT_WITHOUT_SEARCH = 15;

export function CustomerDetailScreen({
  route,
}: RootScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const customer = useCustomer(customerId);
  return customer ? (
    <CustomerDetail key={customerId} customer={customer} />
  ) : (
    <MissingCustomerScreen key={customerId} customerId={customerId} />
  );
}

function CustomerDetail({ customer }: { customer: Customer }) {
  const links = useCustomerNavigation(customer.id);
  const pendingTrapIds = usePendingTrapIds();
  const [segment, setSegment] = useState<CustomerSegment>('traps');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const list = useCustomerTrapList(customer.id, deferredQuery);
  const isSearching = deferredQuery.trim() !== '';

  return (
    <Screen
      header={
        <StackHeader
          title={customer.name}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel="Customer actions"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
      toolbar={
        (list.trapCount > MAX_TRAP_COUNT_WITHOUT_SEARCH || query !== '') && (
          <SearchField label="Search traps" query={query} onChange={setQuery} />
        )
      }
      footer={
        <Footer>
          <Button icon="add" label="New visit" onPress={links.openVisitForm} />
        </Footer>
      }
    >
      <ListContent
        // Each search starts at the top of its results.
        key={deferredQuery}
        data={isSearching || segment === 'traps' ? list.items : []}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onRefresh={list.refresh}
        ListHeaderComponent={
          isSearching ? null : (
            <CustomerOverview
              customer={customer}
              segment={segment}
              onSelectSegment={setSegment}
            />
          )
        }
        ListEmptyComponent={
          isSearching ? <NoResultsState query={deferredQuery} /> : null
        }
        ListFooterComponent={
          !isSearching && segment === 'traps' ? (
            <TrapListFooter customerId={customer.id} list={list} />
          ) : null
        }
        renderItem={({ item }) =>
          item.type === 'site' ? (
            <SiteHeader
              site={item.site}
              trapCount={item.trapCount}
              onEdit={links.openSiteForm}
              onAddTrap={links.openTrapForm}
            />
          ) : (
            <TrapListItem
              item={item}
              hasPendingVisit={pendingTrapIds.has(item.id)}
            />
          )
        }
      />
      {isMenuOpen && (
        <CustomerMenu
          customer={customer}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
