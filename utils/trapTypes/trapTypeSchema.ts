import { z } from 'zod';

import {
  MAX_ACTIVATION_CAPACITY,
  MAX_INTERVAL_DAYS,
  MAX_TYPE_TIMEOUT_MIN,
  MIN_SIGNAL_TIMEOUT_MIN,
} from '@/config/limits';
import type {
  ConsumableKind,
  CreateTrapTypeRequest,
  TrapType,
  TrapTypeIcon,
} from '@/types/api';
import {
  createOptionalIntegerSchema,
  createRequiredTextSchema,
} from '@/utils/forms/fieldSchemas';

export const CONSUMABLE_KINDS: ConsumableKind[] = ['bait', 'battery', 'gas'];

const intervalSchema = createOptionalIntegerSchema(1, MAX_INTERVAL_DAYS);

export const typeTimeoutSchema = createOptionalIntegerSchema(
  MIN_SIGNAL_TIMEOUT_MIN,
  MAX_TYPE_TIMEOUT_MIN
);

// The fields of a consumable that is switched off are hidden, so they are not checked.
const consumableSchema = z.discriminatedUnion('isUsed', [
  z.object({
    isUsed: z.literal(true),
    intervalDays: intervalSchema,
    activationCapacity: createOptionalIntegerSchema(1, MAX_ACTIVATION_CAPACITY),
  }),
  z.object({
    isUsed: z.literal(false),
    intervalDays: z.string(),
    activationCapacity: z.string(),
  }),
]);

export const trapTypeSchema = z
  .object({
    name: createRequiredTextSchema('Enter a name.'),
    icon: z.custom<TrapTypeIcon>(),
    requiresEmptying: z.boolean(),
    inspectionIntervalDays: intervalSchema,
    signalTimeoutMin: typeTimeoutSchema,
    rules: z.object({
      bait: consumableSchema,
      battery: consumableSchema,
      gas: consumableSchema,
    }),
  })
  .transform(({ rules, ...fields }): CreateTrapTypeRequest => ({
    ...fields,
    consumables: CONSUMABLE_KINDS.flatMap(kind => {
      const rule = rules[kind];
      if (!rule.isUsed) return [];
      const { intervalDays, activationCapacity } = rule;
      return { kind, intervalDays, activationCapacity };
    }),
  }));

export type TrapTypeValues = z.input<typeof trapTypeSchema>;

function formatInput(value: number | null | undefined): string {
  return value?.toString() ?? '';
}

export function getTrapTypeValues(
  trapType: TrapType | undefined
): TrapTypeValues {
  function getRuleValues(kind: ConsumableKind) {
    const rule = trapType?.consumables.find(item => item.kind === kind);
    return {
      isUsed: rule !== undefined,
      intervalDays: formatInput(rule?.intervalDays),
      activationCapacity: formatInput(rule?.activationCapacity),
    };
  }
  return {
    name: trapType?.name ?? '',
    icon: trapType?.icon ?? 'other',
    // A needless emptying costs a tap; a missed one leaves an animal in the trap.
    requiresEmptying: trapType?.requiresEmptying ?? true,
    inspectionIntervalDays: formatInput(trapType?.inspectionIntervalDays),
    signalTimeoutMin: formatInput(trapType?.signalTimeoutMin),
    rules: {
      bait: getRuleValues('bait'),
      battery: getRuleValues('battery'),
      gas: getRuleValues('gas'),
    },
  };
}
