import type { CreateTrapTypeRequest } from '@/types/api';
import { XIGNAL_MAPPING } from '@/utils/gateway/uplinkMappingSchema';

export interface DemoTrapType {
  name: string;
  /** Whether traps of this type have a hardware ID. */
  isConnected: boolean;
  /** The chance that a trap fires on a given night. */
  activationRate: number;
  /** What a call-out finds; only for types that need emptying. */
  species?: string;
  /** What a routine visit refills. */
  bait?: { product: string; amountGrams: number };
}

const LURE = { product: 'Non-toxic lure paste', amountGrams: 5 };

/** The starter types by their server-side names, and one custom type. */
export const DEMO_TRAP_TYPES = {
  snap: {
    name: 'Snap trap',
    isConnected: true,
    activationRate: 0.008,
    species: 'House mouse',
    bait: LURE,
  },
  selfResetting: {
    name: 'CO₂ self-resetting trap',
    isConnected: true,
    activationRate: 0.04,
  },
  singleCatch: {
    name: 'CO₂ single-catch trap',
    isConnected: true,
    activationRate: 0.008,
    species: 'House mouse',
  },
  electric: {
    name: 'Electric trap',
    isConnected: true,
    activationRate: 0.008,
    species: 'Brown rat',
    bait: LURE,
  },
  multiCatch: {
    name: 'Multi-catch trap',
    isConnected: true,
    activationRate: 0.01,
    species: 'Wood mouse',
    bait: LURE,
  },
  cage: {
    name: 'Live-catch cage',
    isConnected: true,
    activationRate: 0.015,
    species: 'Grey squirrel',
    bait: { product: 'Whole maize', amountGrams: 80 },
  },
  sewer: { name: 'Sewer trap', isConnected: true, activationRate: 0.04 },
  baitStation: {
    name: 'Bait station',
    isConnected: false,
    activationRate: 0,
    bait: { product: 'Monitoring block', amountGrams: 40 },
  },
  pheromone: {
    name: 'Pheromone trap',
    isConnected: false,
    activationRate: 0,
    bait: { product: 'Flour moth lure', amountGrams: 1 },
  },
  glueBoard: { name: 'Glue board', isConnected: false, activationRate: 0 },
  xignal: {
    name: 'Xignal mouse trap',
    isConnected: true,
    activationRate: 0.008,
    species: 'House mouse',
    bait: LURE,
  },
} satisfies Record<string, DemoTrapType>;

export const XIGNAL_TRAP_TYPE: CreateTrapTypeRequest = {
  name: DEMO_TRAP_TYPES.xignal.name,
  icon: 'snap',
  requiresEmptying: true,
  consumables: [{ kind: 'bait', intervalDays: 42 }, { kind: 'battery' }],
  signalTimeoutMin: 49 * 60,
  uplinkMapping: XIGNAL_MAPPING,
};
