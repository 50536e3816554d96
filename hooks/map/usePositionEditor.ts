import { useMemo, useState } from 'react';

import type { LocationFix } from '@/adapters/location';
import { useCustomerTraps, useTraps } from '@/hooks/traps/useTraps';
import type { Position, Trap } from '@/types/api';
import { getPositions, getWidthMeters } from '@/utils/map/region';

import { useClusteredMap } from './useClusteredMap';
import { useCurrentLocation } from './useCurrentLocation';

export interface PositionSubject {
  trapId?: string;
  customerId?: string;
  siteId?: string | null;
  label: string;
  position: Position | null;
}

/** In a wider view, a fingertip covers more than a building. */
const MAX_PLACEMENT_WIDTH_METERS = 2000;
const TAP_ZOOM_FACTOR = 8;

/** Where to open the map: at the trap, or else as near to it as other traps suggest. */
function getStartPositions(
  subject: PositionSubject,
  customerTraps: readonly Trap[],
  allTraps: readonly Trap[]
): Position[] {
  if (subject.position) return [subject.position];
  const siteTraps = customerTraps.filter(
    trap => trap.siteId === subject.siteId
  );
  return (
    [siteTraps, customerTraps, allTraps]
      .map(getPositions)
      .find(positions => positions.length > 0) ?? []
  );
}

export function usePositionEditor(subject: PositionSubject) {
  const { traps: allTraps, trapsById } = useTraps();
  const customerTraps = useCustomerTraps(subject.customerId);
  const otherTraps = useMemo(
    () => customerTraps.filter(trap => trap.id !== subject.trapId),
    [customerTraps, subject.trapId]
  );
  const camera = useClusteredMap(otherTraps, () =>
    getStartPositions(subject, otherTraps, allTraps)
  );
  const [choice, setChoice] = useState<LocationFix | null>(null);
  const [choiceTrapId, setChoiceTrapId] = useState(subject.trapId);
  if (choiceTrapId !== subject.trapId) {
    setChoiceTrapId(subject.trapId);
    setChoice(null);
  }

  const location = useCurrentLocation(fix => {
    setChoice(fix);
    camera.showPositions([fix.position]);
  });

  const widthMeters = getWidthMeters(camera.region);
  const isZoomedOut = widthMeters > MAX_PLACEMENT_WIDTH_METERS;

  function movePin(position: Position): void {
    setChoice({ position, accuracyMeters: null });
  }

  function pressMap(position: Position): void {
    if (isZoomedOut)
      camera.showPositions([position], widthMeters / TAP_ZOOM_FACTOR);
    else movePin(position);
  }

  const { latitude, longitude } = camera.region;
  return {
    ...camera,
    trapsById,
    location,
    /** Null until the user moves the pin. */
    choice,
    pinPosition: choice?.position ??
      subject.position ?? { lat: latitude, lng: longitude },
    isZoomedOut,
    movePin,
    pressMap,
  };
}
