import { ErrorState, SkeletonList } from '@/components/ui';
import { describeError } from '@/utils/describeError';

import { ScrollContent } from './ScrollContent';

interface PendingContentProps {
  /** What is loading, to complete "Could not load …". */
  subject: string;
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen that has no data yet: a skeleton, or the cause and Retry. */
export function PendingContent({
  subject,
  error,
  onRetry,
}: PendingContentProps) {
  return (
    <ScrollContent>
      {error ? (
        <ErrorState
          title={`Could not load ${subject}`}
          message={describeError(error)}
          onRetry={onRetry}
        />
      ) : (
        <SkeletonList />
      )}
    </ScrollContent>
  );
}
