import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { useCustomerTraps, useTraps } from '@/hooks/traps/useTraps';
import { trapsStore } from '@/stores/resourceStores';
import type { Trap } from '@/types/api';
import type { TrapCluster } from '@/utils/map/clusterIndex';
import { getPosition, getPositions } from '@/utils/map/region';
import { isUnplaced } from '@/utils/traps/trapSetup';

import { useClusteredMap } from './useClusteredMap';

/** Narrow enough to separate any cluster that `isSeparable`. */
const CLOSEST_WIDTH_METERS = 30;

export interface MapFocus {
  customerId?: string;
  trapId?: string;
}

// Reads the store and not a render's traps, so that the marker callback stays stable.
function getTraps(trapIds: string[]): Trap[] {
  const { itemsById } = trapsStore.getState();
  return trapIds.flatMap(id => itemsById.get(id) ?? []);
}

/** What the Map tab shows. The camera moves to each new `focus` object. */
export function useTrapMap(focus: MapFocus) {
  const { traps: allTraps, trapsById } = useTraps();
  const customerTraps = useCustomerTraps(focus.customerId);
  const traps = focus.customerId ? customerTraps : allTraps;
  const hasPlacedTraps = !traps.every(isUnplaced);

  const [selection, setSelection] = useState({ focus, trapId: focus.trapId });
  if (selection.focus !== focus) setSelection({ focus, trapId: focus.trapId });
  const [overlappingTrapIds, setOverlappingTrapIds] = useState<string[]>([]);

  const getFocusPositions = () =>
    getPositions(focus.trapId ? getTraps([focus.trapId]) : traps);
  const camera = useClusteredMap(traps, getFocusPositions);
  const { showPositions } = camera;

  // The first focus is the initial region: a native map cannot animate before its layout.
  const isFirstFocus = useRef(true);
  const showFocus = useEffectEvent(() => {
    if (!isFirstFocus.current) showPositions(getFocusPositions());
    isFirstFocus.current = false;
  });
  useEffect(() => showFocus(), [focus, hasPlacedTraps]);

  const selectTrap = useCallback((trapId?: string) => {
    setSelection(current => ({ ...current, trapId }));
    // Heartbeats send no live update, and the card shows the latest one.
    if (trapId) void trapsStore.refresh([trapId]);
  }, []);

  const openCluster = useCallback(
    ({ trapIds, isSeparable }: TrapCluster) => {
      if (trapIds.length === 1) selectTrap(trapIds[0]);
      else if (isSeparable)
        showPositions(getPositions(getTraps(trapIds)), CLOSEST_WIDTH_METERS);
      else setOverlappingTrapIds(trapIds);
    },
    [selectTrap, showPositions]
  );

  const selectedTrap = trapsById.get(selection.trapId ?? '');
  return {
    ...camera,
    trapsById,
    hasPlacedTraps,
    unplacedTraps: traps.filter(isUnplaced),
    selectedTrap,
    selectedPosition: selectedTrap && getPosition(selectedTrap),
    selectTrap,
    openCluster,
    overlappingTraps:
      overlappingTrapIds.length > 0
        ? traps.filter(trap => overlappingTrapIds.includes(trap.id))
        : [],
    closeOverlappingTraps: () => setOverlappingTrapIds([]),
  };
}
