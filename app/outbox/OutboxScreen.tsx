import {
  Footer,
  ListContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/components/layout';
import { OutboxItemCard } from '@/components/outbox/OutboxItemCard';
import { UnreadableItemCard } from '@/components/outbox/UnreadableItemCard';
import { EmptyState, SectionHeader } from '@/components/ui';
import { useConnection } from '@/hooks/data/useConnection';
import { useOutbox, type UnreadableItem } from '@/hooks/outbox/useOutbox';
import { useNow } from '@/hooks/useNow';
import type { OutboxItem } from '@/services/outbox/outboxFormat';
import type { RootScreenProps } from '@/types/navigation';
import { describeError } from '@/utils/describeError';
import { formatNumber } from '@/utils/formatText';

import { SendNowButton } from './SendNowButton';

type Row =
  OutboxItem | UnreadableItem | { kind: 'heading'; id: string; title: string };

function createSection(title: string, rows: readonly Row[]): Row[] {
  if (rows.length === 0) return [];
  return [
    {
      kind: 'heading',
      id: title,
      title: `${title} · ${formatNumber(rows.length)}`,
    },
    ...rows,
  ];
}

export function OutboxScreen({ navigation }: RootScreenProps<'Outbox'>) {
  const now = useNow();
  const { isOnline } = useConnection();
  const { pendingItems, notSentItems, failure, ...actions } = useOutbox();
  const rows = [
    ...createSection('Not sent', notSentItems),
    ...createSection('Waiting', pendingItems),
  ];

  // The server may already hold a deferred visit, and would then ignore its edits.
  function getEditHandler(item: OutboxItem) {
    if (item.kind !== 'visit' || item.status !== 'rejected') return undefined;
    return () =>
      navigation.navigate('VisitForm', {
        customerId: item.request.customerId,
        rejectedClientId: item.id,
      });
  }

  function renderRow({ item }: { item: Row }) {
    if (item.kind === 'heading') return <SectionHeader title={item.title} />;
    if (item.kind === 'unreadable') {
      return (
        <UnreadableItemCard
          text={item.text}
          onDiscard={() => actions.discardItem(item)}
        />
      );
    }
    const hasFailed = isOnline && failure?.itemId === item.id;
    return (
      <OutboxItemCard
        item={item}
        now={now}
        failureText={hasFailed ? describeError(failure.error) : undefined}
        onDefer={() => actions.deferItem(item)}
        onRetry={() => actions.retryItem(item)}
        onDiscard={() => actions.discardItem(item)}
        onEdit={getEditHandler(item)}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Outbox"
          subtitle="Saved on this phone, sent in order"
        />
      }
      footer={
        pendingItems.length > 0 && (
          <Footer>
            <SendNowButton />
          </Footer>
        )
      }
    >
      {rows.length > 0 ? (
        <ListContent
          data={rows}
          keyExtractor={row => `${row.kind}:${row.id}`}
          getItemType={row => row.kind}
          renderItem={renderRow}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is sent"
            message="Without a signal, visits and confirmations wait here."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
