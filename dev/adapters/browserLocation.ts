import { LOCATION_TIMEOUT_MS, type LocationAdapter } from '@/adapters/location';

export const browserLocation: LocationAdapter = {
  getCurrentLocation: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            position: { lat: coords.latitude, lng: coords.longitude },
            accuracyMeters: coords.accuracy,
          }),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout'
          ),
        { timeout: LOCATION_TIMEOUT_MS }
      );
    }),
};
