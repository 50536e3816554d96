import { useNavigation } from '@react-navigation/native';

import { LogEntryRow } from '@/components/log/LogEntryRow';
import { VisitRow } from '@/components/visits/VisitRow';
import type { TrapHistoryItem } from '@/hooks/useTrapDetail';
import { formatClockTime, formatDate } from '@/utils/formatTime';

interface TrapHistoryRowProps {
  item: TrapHistoryItem;
  now: Date;
}

export function TrapHistoryRow({ item, now }: TrapHistoryRowProps) {
  const navigation = useNavigation();
  if (item.type === 'unsentVisit') {
    return (
      <VisitRow
        visit={item.visit}
        now={now}
        onPress={() => navigation.navigate('Outbox')}
      />
    );
  }

  const { at, visitId } = item.entry;
  return (
    <LogEntryRow
      entry={item.entry}
      timeText={`${formatDate(at, now)}\n${formatClockTime(at)}`}
      onPress={
        visitId
          ? () => navigation.navigate('VisitDetail', { visitId })
          : undefined
      }
    />
  );
}
