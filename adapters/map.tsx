import {
  useImperativeHandle,
  useRef,
  type ComponentType,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import { getAppConfig } from '@/config/appConfig';
import type { Position } from '@/types/api';
import type { MapRegion, MarkerImage } from '@/types/map';

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

/** The view fills its parent. Its children are markers. */
export interface MapViewProps extends PropsWithChildren {
  initialRegion: MapRegion;
  /** A picture of the map that takes no gestures. */
  isStatic?: boolean;
  showsUserLocation?: boolean;
  /** Called when a pan, zoom or animation ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a tap beside the markers. */
  onPress?: (position: Position) => void;
  ref?: Ref<MapViewHandle>;
}

export interface MapMarkerProps {
  position: Position;
  image: MarkerImage;
  accessibilityLabel: string;
  zIndex: number;
  opacity?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapAdapter {
  isAvailable(): boolean;
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

function NativeMapView({
  initialRegion,
  isStatic = false,
  showsUserLocation = false,
  onRegionChange,
  onPress,
  ref,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  // Android rebuilds the map each time its screen returns, and drops a camera
  // move that arrives before the new map is ready.
  const requestedRegion = useRef<MapRegion | null>(null);
  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(region) {
        requestedRegion.current = region;
        mapRef.current?.animateToRegion(region);
      },
    }),
    []
  );

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType="satellite"
      initialRegion={initialRegion}
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      // Clustering reads the zoom from the region, which needs a flat, north-up view.
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={showsUserLocation}
      toolbarEnabled={false}
      onMapReady={() => {
        if (requestedRegion.current)
          mapRef.current?.animateToRegion(requestedRegion.current);
      }}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) requestedRegion.current = null;
        onRegionChange?.(region);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(toPosition(nativeEvent.coordinate));
      }}
    >
      {children}
    </MapView>
  );
}

// Android clips a marker's child views, so it gets the `image` prop. On iOS that
// prop loads through the legacy bridge, which no longer exists, and draws nothing.
function NativeMapMarker({
  position,
  image,
  onPress,
  onDragEnd,
  ...markerProps
}: MapMarkerProps) {
  const isAndroid = Platform.OS === 'android';
  return (
    <Marker
      {...markerProps}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTER_ANCHOR}
      image={isAndroid ? image.source : undefined}
      tracksViewChanges={false}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={onPress}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(toPosition(nativeEvent.coordinate))
      }
    >
      {!isAndroid && (
        <Image
          accessible
          accessibilityLabel={markerProps.accessibilityLabel}
          source={image.source}
          style={{ width: image.size, height: image.size }}
        />
      )}
    </Marker>
  );
}

export const nativeMap: MapAdapter = {
  // Google Maps crashes the app without a key; Apple Maps needs none.
  isAvailable: () =>
    Platform.OS !== 'android' || getAppConfig().hasGoogleMapsKey,
  View: NativeMapView,
  Marker: NativeMapMarker,
};
