import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView from 'react-native-maps';

import { nativeMap, type MapViewHandle } from '@/adapters/map';

const INITIAL_REGION = {
  latitude: 51.45,
  longitude: -2.6,
  latitudeDelta: 0.01,
  longitudeDelta: 0.01,
};
const REQUESTED_REGION = { ...INITIAL_REGION, latitude: 52 };

/** Returns a spy on the camera moves that follow the requested one. */
function requestRegion() {
  const ref = createRef<MapViewHandle>();
  render(<nativeMap.View ref={ref} initialRegion={INITIAL_REGION} />);
  ref.current?.animateToRegion(REQUESTED_REGION);
  return jest.spyOn(MapView.prototype, 'animateToRegion').mockClear();
}

it('repeats the requested camera move when the native map is rebuilt', () => {
  const animateToRegion = requestRegion();

  fireEvent(screen.getByTestId('map-view'), 'mapReady');

  expect(animateToRegion).toHaveBeenCalledWith(REQUESTED_REGION);
});

it('does not repeat a camera move that a gesture has followed', () => {
  const animateToRegion = requestRegion();
  const mapView = screen.getByTestId('map-view');
  fireEvent(mapView, 'regionChangeComplete', INITIAL_REGION, {
    isGesture: true,
  });

  fireEvent(mapView, 'mapReady');

  expect(animateToRegion).not.toHaveBeenCalled();
});
