import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ListContent,
  PagedListFooter,
  PendingContent,
  Screen,
  StackHeader,
} from '@/components/layout';
import { TrapEventRow } from '@/components/traps/TrapEventRow';
import { AppText, Button, EmptyState, GroupedItem } from '@/components/ui';
import { useTrapEvents } from '@/hooks/traps/useTrapEvents';
import { useTrap } from '@/hooks/traps/useTraps';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/formatText';

import { MissingTrapScreen } from './MissingTrapScreen';

export function TrapEventsScreen({ route }: RootScreenProps<'TrapEvents'>) {
  const { trapId } = route.params;
  const trap = useTrap(trapId);
  const events = useTrapEvents(trapId);
  const now = useNow();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  if (!trap) return <MissingTrapScreen trapId={trapId} />;

  return (
    <Screen
      header={
        <StackHeader
          title="Device events"
          subtitle={joinParts([trap.label, trap.hardwareId])}
        />
      }
    >
      {events.status === 'ready' ? (
        <ListContent
          data={events.items}
          keyExtractor={event => event.id}
          onRefresh={events.refresh}
          onEndReached={events.loadMore}
          ListHeaderComponent={
            <AppText variant="detail" color="textTertiary" style={styles.intro}>
              Everything the device sent, newest first. Heartbeats and battery
              reports are kept for 30 days.
            </AppText>
          }
          ListEmptyComponent={
            <EmptyState
              icon="radio-outline"
              title="No events yet"
              message="Switch the trap on, and check that its hardware ID matches the label on the device."
            >
              <Button
                variant="secondary"
                icon="refresh"
                label="Check again"
                onPress={events.refresh}
              />
            </EmptyState>
          }
          ListFooterComponent={
            <PagedListFooter list={events} subject="the events" />
          }
          renderItem={({ item, index }) => (
            <GroupedItem
              isFirst={index === 0}
              isLast={index === events.items.length - 1}
            >
              <TrapEventRow
                event={item}
                isExpanded={item.id === expandedId}
                now={now}
                onToggle={() =>
                  setExpandedId(item.id === expandedId ? null : item.id)
                }
              />
            </GroupedItem>
          )}
        />
      ) : (
        <PendingContent
          subject="events"
          error={events.error}
          onRetry={events.refresh}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { marginBottom: spacing.md } });
