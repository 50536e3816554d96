import { useState } from 'react';

import type { LocationFailure, LocationFix } from '@/adapters/location';
import { useAdapters } from '@/contexts/AdaptersContext';

export function useCurrentLocation(onFix: (fix: LocationFix) => void) {
  const { location } = useAdapters();
  const [isLocating, setIsLocating] = useState(false);
  const [hasPermission, setHasPermission] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestLocation(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const result = await location
      .getCurrentLocation()
      .finally(() => setIsLocating(false));
    if (typeof result === 'string') {
      setFailure(result);
      return;
    }
    setHasPermission(true);
    onFix(result);
  }

  return {
    requestLocation,
    isLocating,
    hasPermission,
    failure,
    dismissFailure: () => setFailure(null),
  };
}
