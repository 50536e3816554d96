import {
  Footer,
  ListContent,
  PagedListFooter,
  PendingContent,
  Screen,
  StackHeader,
} from '@/components/layout';
import { Button, GroupedItem } from '@/components/ui';
import { NoVisitsState } from '@/components/visits/NoVisitsState';
import { VisitRow } from '@/components/visits/VisitRow';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useNow } from '@/hooks/useNow';
import { useOpenVisit } from '@/hooks/visits/useOpenVisit';
import { useVisitHistory } from '@/hooks/visits/useVisitHistory';
import type { RootScreenProps } from '@/types/navigation';

export function CustomerVisitsScreen({
  navigation,
  route,
}: RootScreenProps<'CustomerVisits'>) {
  const { customerId } = route.params;
  const now = useNow();
  const customer = useCustomer(customerId);
  const openVisit = useOpenVisit(customerId);
  const { visits, ...list } = useVisitHistory(customerId);

  return (
    <Screen
      header={<StackHeader title="Visits" subtitle={customer?.name} />}
      footer={
        <Footer>
          <Button
            label="New visit"
            icon="add"
            onPress={() => navigation.navigate('VisitForm', { customerId })}
          />
        </Footer>
      }
    >
      {visits.length === 0 && list.status !== 'ready' ? (
        <PendingContent
          subject="visits"
          error={list.error}
          onRetry={list.refresh}
        />
      ) : (
        <ListContent
          data={visits}
          keyExtractor={visit => visit.id}
          onRefresh={list.refresh}
          onEndReached={list.loadMore}
          ListEmptyComponent={NoVisitsState}
          ListFooterComponent={
            <PagedListFooter list={list} subject="the visits" />
          }
          renderItem={({ item, index }) => (
            <GroupedItem
              isFirst={index === 0}
              isLast={index === visits.length - 1}
            >
              <VisitRow visit={item} now={now} onPress={openVisit} />
            </GroupedItem>
          )}
        />
      )}
    </Screen>
  );
}
