import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListContent, PagedListFooter } from '@/components/layout';
import { LogEntryRow } from '@/components/log/LogEntryRow';
import { GroupedItem, SectionLabel } from '@/components/ui';
import type { PagedList } from '@/hooks/data/usePagedList';
import { useTraps } from '@/hooks/traps/useTraps';
import { spacing } from '@/theme';
import type { LogEntry } from '@/types/api';
import { formatClockTime, formatDayHeading } from '@/utils/formatTime';
import { createLogItems } from '@/utils/log/logItems';

interface LogTimelineProps {
  log: PagedList<LogEntry>;
  isCustomerShown: boolean;
  now: Date;
}

export function LogTimeline({ log, isCustomerShown, now }: LogTimelineProps) {
  const navigation = useNavigation();
  const { trapsById } = useTraps();
  const items = useMemo(() => createLogItems(log.items), [log.items]);

  function getPressHandler({ visitId, trapId }: LogEntry) {
    if (visitId) return () => navigation.navigate('VisitDetail', { visitId });
    if (!trapId || !trapsById.has(trapId)) return undefined;
    return () => navigation.navigate('TrapDetail', { trapId });
  }

  return (
    <ListContent
      testID="log-timeline"
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      onRefresh={log.refresh}
      onEndReached={log.loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={<PagedListFooter list={log} subject="the log" />}
      renderItem={({ item, index }) =>
        item.type === 'day' ? (
          <View style={[styles.day, index > 0 && styles.laterDay]}>
            <SectionLabel title={formatDayHeading(item.at, now)} />
          </View>
        ) : (
          <View testID="log-entry">
            <GroupedItem isFirst={item.isFirst} isLast={item.isLast}>
              <LogEntryRow
                entry={item.entry}
                timeText={formatClockTime(item.entry.at)}
                isCustomerShown={isCustomerShown}
                onPress={getPressHandler(item.entry)}
              />
            </GroupedItem>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.md },
});
