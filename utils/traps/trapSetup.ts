import type { Site, Trap } from '@/types/api';

import { findNewestTrap } from './trapLabels';

export function isUnplaced(trap: Pick<Trap, 'lat'>): boolean {
  return trap.lat === null;
}

export function lacksHardwareId(trap: Pick<Trap, 'hardwareId'>): boolean {
  return trap.hardwareId === null;
}

/** The only site that has no traps yet, or else the site of the newest trap. */
export function suggestSiteId(
  sites: readonly Pick<Site, 'id'>[],
  traps: readonly Pick<Trap, 'siteId' | 'createdAt'>[]
): string | null {
  const usedSiteIds = new Set(traps.map(trap => trap.siteId));
  const [emptySite, ...otherEmptySites] = sites.filter(
    site => !usedSiteIds.has(site.id)
  );
  if (emptySite && otherEmptySites.length === 0) return emptySite.id;
  return findNewestTrap(traps)?.siteId ?? null;
}
