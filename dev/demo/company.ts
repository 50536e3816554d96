import type {
  CreateCustomerRequest,
  CreateSiteRequest,
  Position,
} from '@/types/api';

import customerDefinitions from './customers.json';
import { DEMO_TRAP_TYPES, type DemoTrapType } from './trapTypes';

/** A building or yard. `locations` has one entry per trap. */
interface AreaDefinition extends Position {
  site?: Omit<CreateSiteRequest, 'customerId'>;
  traps: Partial<Record<keyof typeof DEMO_TRAP_TYPES, number>>;
  locations: string[];
}

interface CustomerDefinition {
  details: CreateCustomerRequest;
  labelPrefix: string;
  daysSinceVisit: number;
  areas: AreaDefinition[];
}

export interface DemoTrap extends Position {
  /** Unique across the demo company. */
  label: string;
  type: DemoTrapType;
  hardwareId: string | null;
  customerName: string;
  siteName?: string;
  locationNote?: string;
}

export interface DemoCustomer extends CustomerDefinition {
  traps: DemoTrap[];
}

/** The trap whose signal is lost; it sends no heartbeats. */
export const SILENT_TRAP_LABEL = 'K-12';

// About 25 m in each direction at the demo's latitude.
const AREA_RADIUS = { lat: 0.00022, lng: 0.00036 };

/** Spreads an area's traps around its centre, as along a building's walls. */
function getTrapPosition(area: AreaDefinition, index: number): Position {
  const angle = (2 * Math.PI * index) / area.locations.length;
  const scale = 0.7 + 0.2 * (index % 3);
  return {
    lat: Number(
      (area.lat + AREA_RADIUS.lat * scale * Math.sin(angle)).toFixed(6)
    ),
    lng: Number(
      (area.lng + AREA_RADIUS.lng * scale * Math.cos(angle)).toFixed(6)
    ),
  };
}

function listAreaTraps(area: AreaDefinition) {
  return Object.entries(area.traps)
    .flatMap(([typeKey, count]) =>
      Array<DemoTrapType>(count).fill(
        DEMO_TRAP_TYPES[typeKey as keyof typeof DEMO_TRAP_TYPES]
      )
    )
    .map((type, index) => ({
      type,
      siteName: area.site?.name,
      locationNote: area.locations[index],
      ...getTrapPosition(area, index),
    }));
}

function buildCustomer(definition: CustomerDefinition): DemoCustomer {
  const traps = definition.areas.flatMap(listAreaTraps).map((trap, index) => {
    const label = `${definition.labelPrefix}-${String(index + 1).padStart(2, '0')}`;
    const hardwareId = `70B3D57E${Buffer.from(label).toString('hex').toUpperCase()}`;
    return {
      ...trap,
      label,
      customerName: definition.details.name,
      hardwareId: trap.type.isConnected ? hardwareId : null,
    };
  });
  return { ...definition, traps };
}

export const DEMO_CUSTOMERS = customerDefinitions.map(buildCustomer);
export const DEMO_TRAPS = DEMO_CUSTOMERS.flatMap(({ traps }) => traps);

export function getDemoTrap(label: string): DemoTrap {
  const trap = DEMO_TRAPS.find(candidate => candidate.label === label);
  if (!trap) throw new Error(`No demo trap has the label "${label}".`);
  return trap;
}

/** The connected traps, except the one labelled `silentLabel`. */
export const listReportingTraps = (silentLabel?: string) =>
  DEMO_TRAPS.filter(trap => trap.hardwareId && trap.label !== silentLabel);
