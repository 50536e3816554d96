import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/ui';

export function MapUnavailable({ children }: PropsWithChildren) {
  return (
    <EmptyState
      icon="map-outline"
      tone="muted"
      title="The map is not available"
      message="This version of the app was built without a Google Maps key. Ask whoever set it up for one with the map."
    >
      {children}
    </EmptyState>
  );
}
