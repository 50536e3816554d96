import { screen, waitFor } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { getPinImage } from '@/components/map/markerImages';
import type { TrapState } from '@/types/api';

type Marker = ReturnType<typeof screen.getByTestId>;

/** The react-native-maps marker of a trap, or of a cluster such as "3 traps". */
export function getMarker(label: string): Marker {
  const marker = screen
    .getAllByTestId('map-marker')
    .find(({ props }) => props.accessibilityLabel.startsWith(`${label},`));
  if (!marker) throw new Error(`No marker has the label ${label}`);
  return marker;
}

export function findMarker(label: string): Promise<Marker> {
  return waitFor(() => getMarker(label));
}

export function getMarkerImageSource(marker: Marker): unknown {
  return Platform.OS === 'android'
    ? marker.props.image
    : marker.findByType(Image).props.source;
}

/** Waits until the open Map tab draws the trap with the pin image of `state`. */
export async function expectPinState(
  label: string,
  state: TrapState
): Promise<void> {
  await waitFor(() =>
    expect(getMarkerImageSource(getMarker(label))).toEqual(
      getPinImage(state).source
    )
  );
}
