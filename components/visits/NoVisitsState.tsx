import { EmptyState } from '@/components/ui';

export function NoVisitsState() {
  return (
    <EmptyState
      icon="walk-outline"
      title="No visits yet"
      message="Tap New visit to register the work that you do here."
    />
  );
}
