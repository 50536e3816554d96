import { Linking } from 'react-native';

import type { LocationFailure } from '@/adapters/location';
import { ButtonRow, useAnnouncement } from '@/components/ui';

import { MapMessage } from './MapMessage';

interface LocationHintProps {
  failure: LocationFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

const hints: Record<LocationFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location is not allowed',
    message:
      'Allow Trapward to use your location in the phone’s settings. The map works without it.',
  },
  disabled: {
    title: 'Location is turned off',
    message: 'Turn on location services on your phone, then try again.',
  },
  timeout: {
    title: 'Could not find your location',
    message: 'Move outdoors or near a window, then try again.',
  },
};

export function LocationHint({
  failure,
  onRetry,
  onDismiss,
}: LocationHintProps) {
  useAnnouncement(hints[failure].title);
  return (
    <MapMessage icon="locate-outline" tone="warning" {...hints[failure]}>
      <ButtonRow
        buttons={[
          { label: 'Not now', variant: 'secondary', onPress: onDismiss },
          failure === 'denied'
            ? {
                label: 'Open phone settings',
                onPress: () => void Linking.openSettings(),
              }
            : { label: 'Try again', onPress: onRetry },
        ]}
      />
    </MapMessage>
  );
}
