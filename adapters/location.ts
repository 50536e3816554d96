import * as Location from 'expo-location';

import type { Position } from '@/types/api';

export interface LocationFix {
  position: Position;
  accuracyMeters: number | null;
}

export type LocationFailure = 'denied' | 'disabled' | 'timeout';

export interface LocationAdapter {
  /** Asks for permission if it has to. */
  getCurrentLocation(): Promise<LocationFix | LocationFailure>;
}

export const LOCATION_TIMEOUT_MS = 15_000;

async function getCurrentLocation(): Promise<LocationFix | LocationFailure> {
  // With location services off, iOS also reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';

  // Indoors the request can reject or never settle. Both mean that there is no fix.
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve('timeout'), LOCATION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest })
      .then(({ coords }) =>
        resolve({
          position: { lat: coords.latitude, lng: coords.longitude },
          accuracyMeters: coords.accuracy,
        })
      )
      .catch(() => resolve('timeout'))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationAdapter = { getCurrentLocation };
