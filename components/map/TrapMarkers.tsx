import { memo } from 'react';

import type { MapMarkerProps } from '@/adapters/map';
import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import { useAdapters } from '@/contexts/AdaptersContext';
import type { Trap } from '@/types/api';
import { formatCount } from '@/utils/formatText';
import {
  CLUSTER_STATES,
  getWorstState,
  type ClusterState,
} from '@/utils/map/clusterAppearance';
import type { TrapCluster } from '@/utils/map/clusterIndex';

import { getClusterImage, getPinImage } from './markerImages';

interface TrapMarkersProps {
  clusters: TrapCluster[];
  trapsById: ReadonlyMap<string, Trap>;
  /** This trap's pin is left out, because a `SelectedMarker` stands for it. */
  selectedTrapId?: string;
  opacity?: number;
  onPress?: (cluster: TrapCluster) => void;
}

interface ClusterMarkerProps extends Pick<
  TrapMarkersProps,
  'opacity' | 'onPress'
> {
  cluster: TrapCluster;
  state: ClusterState;
  label: string;
}

type SelectedMarkerProps = Pick<Trap, 'label' | 'state'> &
  Pick<MapMarkerProps, 'position' | 'onDragEnd'>;

const SELECTED_Z_INDEX = CLUSTER_STATES.length + 1;

// A live update changes the props of one marker only, so the others do not render.
const ClusterMarker = memo(function ClusterMarker({
  cluster,
  state,
  label,
  opacity,
  onPress,
}: ClusterMarkerProps) {
  const { map } = useAdapters();
  const trapCount = cluster.trapIds.length;
  return (
    <map.Marker
      position={cluster.position}
      image={
        trapCount === 1 ? getPinImage(state) : getClusterImage(state, trapCount)
      }
      accessibilityLabel={`${label}, ${trapStateAppearance[state].label}`}
      zIndex={CLUSTER_STATES.length - CLUSTER_STATES.indexOf(state)}
      opacity={opacity}
      onPress={onPress && (() => onPress(cluster))}
    />
  );
});

export function TrapMarkers({
  clusters,
  trapsById,
  selectedTrapId,
  opacity,
  onPress,
}: TrapMarkersProps) {
  return clusters
    .filter(cluster => cluster.key !== selectedTrapId)
    .map(cluster => (
      <ClusterMarker
        key={cluster.key}
        cluster={cluster}
        state={getWorstState(
          cluster.trapIds.map(id => trapsById.get(id)?.state)
        )}
        label={
          trapsById.get(cluster.key)?.label ??
          formatCount(cluster.trapIds.length, 'trap')
        }
        opacity={opacity}
        onPress={onPress}
      />
    ));
}

/** A larger pin with a halo, above all others. */
export function SelectedMarker({
  label,
  state,
  position,
  onDragEnd,
}: SelectedMarkerProps) {
  const { map } = useAdapters();
  return (
    <map.Marker
      position={position}
      image={getPinImage(state, true)}
      accessibilityLabel={`${label}, ${trapStateAppearance[state].label}`}
      zIndex={SELECTED_Z_INDEX}
      onDragEnd={onDragEnd}
    />
  );
}
