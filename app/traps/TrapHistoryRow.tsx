import { useNavigation } from '@react-navigation/native';

import { LogEntryRow } from '@/components/log/LogEntryRow';
import { VisitRow } from '@/components/visits/VisitRow';
import type { TrapHistoryItem } from '@/hooks/traps/useTrapDetail';
import { formatClockTime, formatDate } from '@/utils/formatTime';

interface TrapHistoryRowProps {
  item: TrapHistoryItem;
  trapLabel: string;
  now: Date;
}

/** Turns "T-01 activated" into "Activated". An earlier label of the trap stays. */
function removeLabelPrefix(title: string, trapLabel: string): string {
  if (!title.startsWith(`${trapLabel} `)) return title;
  const predicate = title.slice(trapLabel.length + 1);
  return predicate.charAt(0).toUpperCase() + predicate.slice(1);
}

export function TrapHistoryRow({ item, trapLabel, now }: TrapHistoryRowProps) {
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

  const { at, title, visitId } = item.entry;
  return (
    <LogEntryRow
      entry={{ ...item.entry, title: removeLabelPrefix(title, trapLabel) }}
      timeText={`${formatDate(at, now)}\n${formatClockTime(at)}`}
      onPress={
        visitId
          ? () => navigation.navigate('VisitDetail', { visitId })
          : undefined
      }
    />
  );
}
