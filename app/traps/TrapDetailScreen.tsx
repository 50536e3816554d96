import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Footer,
  ListContent,
  PagedListFooter,
  Screen,
  StackHeader,
} from '@/components/layout';
import { Button, GroupedItem, IconButton } from '@/components/ui';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useTrapDetail } from '@/hooks/traps/useTrapDetail';
import { useTrap } from '@/hooks/traps/useTraps';
import { useTrapType } from '@/hooks/trapTypes/useTrapTypes';
import { useNow } from '@/hooks/useNow';
import type { Trap } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/formatText';

import { MissingTrapScreen } from './MissingTrapScreen';
import { TrapHistoryRow } from './TrapHistoryRow';
import { TrapMenu } from './TrapMenu';
import { TrapOverview } from './TrapOverview';

export function TrapDetailScreen({ route }: RootScreenProps<'TrapDetail'>) {
  const { trapId } = route.params;
  const trap = useTrap(trapId);
  return trap ? (
    <TrapDetail key={trapId} trap={trap} />
  ) : (
    <MissingTrapScreen key={trapId} trapId={trapId} />
  );
}

function TrapDetail({ trap }: { trap: Trap }) {
  const navigation = useNavigation();
  const now = useNow();
  const customer = useCustomer(trap.customerId);
  const trapType = useTrapType(trap.typeId);
  const { statistics, history, refresh } = useTrapDetail(trap.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      header={
        <StackHeader
          title={trap.label}
          subtitle={joinParts([customer?.name, trapType?.name])}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel="Trap actions"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
      footer={
        <Footer>
          <Button
            icon="construct"
            label="Register service"
            onPress={() =>
              navigation.navigate('VisitForm', {
                customerId: trap.customerId,
                trapIds: [trap.id],
              })
            }
          />
        </Footer>
      }
    >
      <ListContent
        data={history.items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onRefresh={refresh}
        onEndReached={history.loadMore}
        ListHeaderComponent={
          <TrapOverview trap={trap} statistics={statistics} now={now} />
        }
        ListFooterComponent={
          <PagedListFooter list={history} subject="the history" />
        }
        renderItem={({ item, index }) => (
          <GroupedItem
            isFirst={index === 0}
            isLast={index === history.items.length - 1}
          >
            <TrapHistoryRow item={item} trapLabel={trap.label} now={now} />
          </GroupedItem>
        )}
      />
      {isMenuOpen && (
        <TrapMenu trap={trap} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
