import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, ListGroup, ListRow, Notice } from '@/components/ui';
import { spacing } from '@/theme';
import type { Visit } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';
import {
  formatClockTime,
  formatDateTime,
  formatDayHeading,
} from '@/utils/formatTime';
import { countCatches } from '@/utils/service/serviceActions';

import { describeWork } from './visitWording';

interface VisitSummaryCardProps {
  visit: Visit;
  now: Date;
}

function describeCatches(visit: Visit): string | false {
  const count = countCatches(visit);
  return count > 0 && formatCount(count, 'catch', 'catches');
}

export function VisitSummaryCard({ visit, now }: VisitSummaryCardProps) {
  const { at, recordedAt, voidedAt, traps, note } = visit;
  const isBackdated = !isSameDay(at, recordedAt);
  return (
    <View style={styles.column}>
      {voidedAt && (
        <Notice
          tone="danger"
          icon="ban"
          title="This visit is void"
          message={joinParts(
            [
              `“${visit.voidReason}”`,
              joinParts([visit.voidedByName, formatDateTime(voidedAt, now)]),
              'It no longer counts toward due dates or reports.',
            ],
            '\n'
          )}
        />
      )}
      <ListGroup>
        <ListRow
          leading={<Avatar name={visit.userName} />}
          title={`${formatDayHeading(at, now)}, ${formatClockTime(at)}`}
          subtitle={joinParts(
            [
              visit.userName,
              isBackdated && `Registered: ${formatDateTime(recordedAt, now)}`,
            ],
            '\n'
          )}
          subtitleLineCount={4}
        />
        {traps.length > 0 && (
          <ListRow
            icon="construct"
            title={joinParts([
              `${formatCount(traps.length, 'trap')} serviced`,
              describeCatches(visit),
            ])}
            subtitle={describeWork(traps)}
            subtitleLineCount={4}
          />
        )}
        {note ? (
          <View style={styles.note}>
            <AppText variant="label" color="textTertiary">
              Note
            </AppText>
            <AppText selectable>{note}</AppText>
          </View>
        ) : null}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  note: { gap: spacing.xs, padding: 14 },
});
