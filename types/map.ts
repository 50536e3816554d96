/** The visible part of a map: its centre, and its height and width in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** The size of a map view in points. */
export interface Viewport {
  width: number;
  height: number;
}

export interface MarkerImage {
  source: number;
  /** The side of the square image in points. Its centre marks the position. */
  size: number;
}
