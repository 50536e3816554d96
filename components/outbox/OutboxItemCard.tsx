import { StyleSheet } from 'react-native';

import { Button, Notice } from '@/components/ui';
import type { OutboxItem } from '@/services/outbox/outboxFormat';
import { spacing } from '@/theme';
import { formatDateTime } from '@/utils/formatTime';

import { OutboxCard } from './OutboxCard';
import { VisitContent } from './VisitContent';

interface OutboxItemCardProps {
  item: OutboxItem;
  now: Date;
  /** Why the last attempt to send this item failed. */
  failureText?: string;
  onDefer: () => void;
  onRetry: () => void;
  onDiscard: () => void;
  onEdit?: () => void;
}

const STATUS_TONES = {
  pending: 'warning',
  deferred: 'muted',
  rejected: 'danger',
} as const;

function describeItem(item: OutboxItem, now: Date) {
  if (item.kind === 'confirmation') {
    return {
      icon: 'checkmark-done-outline' as const,
      title: `Confirmation of ${item.trapLabel}`,
      subtitle: `${item.customerName}\n${formatDateTime(item.createdAt, now)}`,
    };
  }
  return {
    icon: 'construct-outline' as const,
    title: `Visit to ${item.customerName}`,
    subtitle: formatDateTime(item.request.at, now),
  };
}

export function OutboxItemCard({
  item,
  now,
  failureText,
  onDefer,
  onRetry,
  onDiscard,
  onEdit,
}: OutboxItemCardProps) {
  const description = describeItem(item, now);
  const isPending = item.status === 'pending';
  const getLabels = (label: string) => ({
    label,
    accessibilityLabel: `${label}: ${description.title}`,
  });

  return (
    <OutboxCard
      {...description}
      tone={STATUS_TONES[item.status]}
      action={
        isPending && (
          <Button
            variant="text"
            {...getLabels('Set aside')}
            onPress={onDefer}
          />
        )
      }
      footer={
        !isPending && (
          <>
            {onEdit && (
              <Button
                {...getLabels('Edit')}
                onPress={onEdit}
                style={styles.button}
              />
            )}
            <Button
              variant="secondary"
              {...getLabels('Retry')}
              onPress={onRetry}
              style={styles.button}
            />
            <Button
              variant="danger"
              {...getLabels('Discard')}
              onPress={onDiscard}
              style={styles.button}
            />
          </>
        )
      }
    >
      {failureText ? (
        <Notice
          icon="time-outline"
          title="Could not send yet"
          message={failureText}
        />
      ) : null}
      {item.rejectionReason ? (
        <Notice
          tone="danger"
          title="The server did not accept this"
          message={item.rejectionReason}
        />
      ) : null}
      {item.status === 'deferred' && (
        <Notice
          tone="muted"
          icon="pause-circle-outline"
          message="Set aside. It is not sent until you retry."
        />
      )}
      {item.kind === 'visit' && <VisitContent item={item} />}
    </OutboxCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
