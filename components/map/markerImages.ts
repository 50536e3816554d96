import { markerImages } from '@/assets/markers/images.generated';
import type { TrapState } from '@/types/api';
import type { MarkerImage } from '@/types/map';
import {
  getClusterImageCount,
  type ClusterState,
} from '@/utils/map/clusterAppearance';

function getMarkerImage(name: string): MarkerImage {
  const image = markerImages[name];
  if (!image) throw new Error(`Marker image ${name} does not exist`);
  return image;
}

export function getPinImage(state: TrapState, isSelected = false): MarkerImage {
  return getMarkerImage(`pin_${state}${isSelected ? '_selected' : ''}`);
}

export function getClusterImage(
  state: ClusterState,
  trapCount: number
): MarkerImage {
  return getMarkerImage(`cluster_${state}_${getClusterImageCount(trapCount)}`);
}
