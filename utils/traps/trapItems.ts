import type { Site, Trap } from '@/types/api';
import { groupBy } from '@/utils/collections';

/** A row of a virtualized card of traps. */
export interface TrapItem {
  type: 'trap';
  id: string;
  trap: Trap;
  /** Returns the subtitle. Only the rows on screen call it. */
  describeTrap: DescribeTrap;
  isFirst: boolean;
  isLast: boolean;
}

interface SiteItem {
  type: 'site';
  id: string;
  site: Site | null;
  trapCount: number;
}

type DescribeTrap = (trap: Trap) => string;

export function createTrapItems(
  traps: readonly Trap[],
  describeTrap: DescribeTrap
): TrapItem[] {
  return traps.map((trap, index) => ({
    type: 'trap',
    id: trap.id,
    trap,
    describeTrap,
    isFirst: index === 0,
    isLast: index === traps.length - 1,
  }));
}

/** Each site with its traps, then the traps without a site. No sites means no headers. */
export function createSiteGroups(
  traps: readonly Trap[],
  sites: readonly Site[],
  describeTrap: DescribeTrap
): (SiteItem | TrapItem)[] {
  if (sites.length === 0) return createTrapItems(traps, describeTrap);

  const sitesById = new Map(sites.map(site => [site.id, site]));
  const trapsBySite = groupBy(
    traps,
    trap => sitesById.get(trap.siteId ?? '') ?? null
  );
  return (trapsBySite.has(null) ? [...sites, null] : sites).flatMap(site => {
    const siteTraps = trapsBySite.get(site) ?? [];
    const header: SiteItem = {
      type: 'site',
      id: site?.id ?? 'no-site',
      site,
      trapCount: siteTraps.length,
    };
    return [header, ...createTrapItems(siteTraps, describeTrap)];
  });
}
