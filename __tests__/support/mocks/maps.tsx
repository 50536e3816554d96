import { Component } from 'react';
import { View, type ViewProps } from 'react-native';

export const PROVIDER_DEFAULT = undefined;
export const PROVIDER_GOOGLE = 'google';

/** Keeps its props, so that a test can read `coordinate` or fire `dragEnd`. */
export function Marker(props: ViewProps) {
  return <View testID="map-marker" {...props} />;
}

export default class MapView extends Component<ViewProps> {
  animateCamera = jest.fn();
  animateToRegion = jest.fn();
  fitToCoordinates = jest.fn();

  override render() {
    return <View testID="map-view" {...this.props} />;
  }
}
