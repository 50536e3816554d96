import {
  createContext,
  useContext,
  useImperativeHandle,
  useState,
  type MouseEvent,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MapAdapter, MapMarkerProps, MapViewProps } from '@/adapters/map';
import type { Viewport } from '@/types/map';

import { getBackdropStyle } from './backdrop';
import {
  createCamera,
  getRegion,
  panCamera,
  projectPosition,
  unprojectPoint,
  zoomCamera,
  type Camera,
  type Point,
} from './camera';
import { useDrag } from './useDrag';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

const CameraContext = createContext<Camera>({
  center: { lat: 0, lng: 0 },
  zoom: 0,
});

function getPointFromCenter(event: MouseEvent<HTMLElement>): Point {
  const { left, top, width, height } =
    event.currentTarget.getBoundingClientRect();
  return {
    x: event.clientX - left - width / 2,
    y: event.clientY - top - height / 2,
  };
}

function MapSurface({
  viewport,
  initialRegion,
  isStatic,
  onRegionChange,
  onPress,
  ref,
  children,
}: MapViewProps & { viewport: Viewport }) {
  const [restingCamera, setRestingCamera] = useState(() =>
    createCamera(initialRegion, viewport)
  );

  function moveCamera(nextCamera: Camera) {
    setRestingCamera(nextCamera);
    onRegionChange?.(getRegion(nextCamera, viewport));
  }

  useImperativeHandle(ref, () => ({
    animateToRegion: region => moveCamera(createCamera(region, viewport)),
  }));
  const { handlers, offset } = useDrag(
    event =>
      onPress?.(unprojectPoint(getPointFromCenter(event), restingCamera)),
    dragOffset => moveCamera(panCamera(restingCamera, dragOffset))
  );
  const camera = panCamera(restingCamera, offset);

  return (
    <div
      data-testid="map"
      {...handlers}
      onWheel={event =>
        moveCamera(
          zoomCamera(
            camera,
            -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL,
            getPointFromCenter(event)
          )
        )
      }
      style={{
        ...getBackdropStyle(camera),
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        touchAction: 'none',
        userSelect: 'none',
        pointerEvents: isStatic ? 'none' : 'auto',
      }}
    >
      <CameraContext value={camera}>{children}</CameraContext>
    </div>
  );
}

function BrowserMapView(props: MapViewProps) {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one has no size.
        if (layout.width > 0) setViewport(layout);
      }}
    >
      {viewport && <MapSurface {...props} viewport={viewport} />}
    </View>
  );
}

function BrowserMapMarker({
  position,
  image,
  accessibilityLabel,
  zIndex,
  opacity,
  onPress,
  onDragEnd,
}: MapMarkerProps) {
  const camera = useContext(CameraContext);
  const { x, y } = projectPosition(position, camera);
  const { handlers, offset } = useDrag(
    () => onPress?.(),
    dragOffset =>
      onDragEnd?.(
        unprojectPoint({ x: x + dragOffset.x, y: y + dragOffset.y }, camera)
      )
  );
  const visibleOffset = onDragEnd ? offset : { x: 0, y: 0 };

  return (
    <div
      role="button"
      aria-label={accessibilityLabel}
      {...handlers}
      style={{
        position: 'absolute',
        left: `calc(50% + ${x + visibleOffset.x - image.size / 2}px)`,
        top: `calc(50% + ${y + visibleOffset.y - image.size / 2}px)`,
        zIndex,
        opacity,
        cursor: onDragEnd ? 'grab' : 'pointer',
      }}
    >
      <Image
        source={image.source}
        style={{ width: image.size, height: image.size }}
      />
    </div>
  );
}

/** Projects, pans, zooms and drags like the phone's map, and loads no tiles. */
export const browserMap: MapAdapter = {
  isAvailable: () => true,
  View: BrowserMapView,
  Marker: BrowserMapMarker,
};
