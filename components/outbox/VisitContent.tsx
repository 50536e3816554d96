import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import {
  actionLabels,
  describeActionDetails,
  describeWork,
} from '@/components/visits/visitWording';
import type { VisitOutboxItem } from '@/services/outbox/outboxFormat';
import { spacing } from '@/theme';
import type { VisitTrapRequest } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';

interface VisitContentProps {
  item: VisitOutboxItem;
}

function describeTrapWork(trap: VisitTrapRequest): string {
  const actions = trap.actions.map(action => {
    const details = describeActionDetails(action, trap);
    return details
      ? `${actionLabels[action]} (${details})`
      : actionLabels[action];
  });
  return joinParts([...actions, trap.note]);
}

/** A pending visit is summarised. One that was not sent shows in full, so that it can be copied. */
export function VisitContent({ item }: VisitContentProps) {
  const { note, traps } = item.request;
  const isSummary = item.status === 'pending';

  return (
    <View style={styles.content}>
      {isSummary && traps.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          {joinParts([formatCount(traps.length, 'trap'), describeWork(traps)])}
        </AppText>
      )}
      {!isSummary &&
        traps.map(trap => (
          <AppText
            key={trap.trapId}
            selectable
            variant="detail"
            color="textSecondary"
          >
            <AppText variant="detailStrong">
              {item.trapLabels[trap.trapId]}
            </AppText>{' '}
            {describeTrapWork(trap)}
          </AppText>
        ))}
      {note ? (
        <AppText selectable numberOfLines={isSummary ? 3 : undefined}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
