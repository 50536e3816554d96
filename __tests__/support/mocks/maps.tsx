import { Component } from 'react';
import { View, type ViewProps } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

/** Keeps its props, so that a test can read `coordinate` or fire `dragEnd`. */
export const Marker = jest.fn((props: ViewProps) => (
  <View testID="map-marker" {...props} />
));

export default class MapView extends Component<MapViewProps> {
  animateToRegion(region: Region) {
    this.props.onRegionChangeComplete?.(region, {});
  }

  override render() {
    return <View testID="map-view" {...this.props} />;
  }
}
