import { ErrorState, SkeletonList } from '@/components/ui';
import { describeError } from '@/utils/describeError';

import { ScrollContent } from './ScrollContent';

interface PendingStateProps {
  /** What is loading, to complete "Could not load …". */
  subject: string;
  error: unknown;
  onRetry: () => void;
  skeletonRowCount?: number;
}

/** Stands in for a section that has no data yet: a skeleton, or the cause and Retry. */
export function PendingState({
  subject,
  error,
  onRetry,
  skeletonRowCount = 3,
}: PendingStateProps) {
  return error ? (
    <ErrorState
      title={`Could not load ${subject}`}
      message={describeError(error)}
      onRetry={onRetry}
    />
  ) : (
    <SkeletonList rowCount={skeletonRowCount} />
  );
}

/** A `PendingState` that fills the screen. */
export function PendingContent(props: PendingStateProps) {
  return (
    <ScrollContent>
      <PendingState skeletonRowCount={5} {...props} />
    </ScrollContent>
  );
}
