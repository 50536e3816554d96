import { Button, EmptyState } from '@/components/ui';
import type { RecordLookup } from '@/hooks/data/useRecordLookup';

import { PendingContent } from './PendingContent';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

interface MissingRecordScreenProps {
  title: 'Customer' | 'Trap';
  lookup: RecordLookup;
  onOpenLog: () => void;
}

/** Stands in for a detail screen whose record is loading, unreachable or deleted. */
export function MissingRecordScreen({
  title,
  lookup,
  onOpenLog,
}: MissingRecordScreenProps) {
  const noun = title.toLowerCase();
  return (
    <Screen header={<StackHeader title={title} />}>
      {lookup.isDeleted ? (
        <ScrollContent>
          <EmptyState
            icon="trash-outline"
            tone="muted"
            title={`This ${noun} was deleted`}
            message="Everything that was recorded for it is still in the log."
          >
            <Button label="Open its log" onPress={onOpenLog} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <PendingContent
          subject={`this ${noun}`}
          error={lookup.error}
          onRetry={lookup.refresh}
        />
      )}
    </Screen>
  );
}
