import { z } from 'zod';

import type {
  TrapType,
  UpdateTrapTypeRequest,
  UplinkMapping,
} from '@/types/api';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/utils/forms/fieldSchemas';

export const REPORT_INTERVALS_MIN = [15, 60, 4 * 60, 12 * 60, 24 * 60, 72 * 60];

/** Xignal's other states, such as `moved`, say nothing of the spring. */
export const XIGNAL_MAPPING: UplinkMapping = {
  stateField: 'trapState',
  triggeredValues: ['trapped'],
  armedValues: ['normal'],
};

const MAX_TIMEOUT_MARGIN_MIN = 60;

/** Just over two intervals, so that one lost report raises no alert. */
export function getSignalTimeoutMin(reportIntervalMin: number): number {
  return (
    2 * reportIntervalMin +
    Math.min(reportIntervalMin / 3, MAX_TIMEOUT_MARGIN_MIN)
  );
}

export function parseValueList(text: string): string[] {
  return text
    .split(/[,;]/)
    .map(value => value.trim())
    .filter(Boolean);
}

export function formatValueList(values: string[] = []): string {
  return values.join(', ');
}

export const uplinkMappingSchema = z
  .object({
    mode: z.enum(['state', 'counter']),
    field: createRequiredTextSchema('Choose or type a field.'),
    triggeredValues: z.string().transform(parseValueList),
    armedValues: z.string().transform(parseValueList),
    batteryPctField: createOptionalTextSchema(),
    signalTimeoutMin: z
      .number()
      .nullable()
      .refine(Boolean, 'Choose how often the trap reports.'),
  })
  .superRefine(({ mode, triggeredValues, armedValues }, context) => {
    if (mode === 'counter') return;
    if (triggeredValues.length === 0) {
      context.addIssue({
        code: 'custom',
        path: ['triggeredValues'],
        message: 'Enter the value that means sprung.',
      });
    }
    const sharedValue = armedValues.find(armed =>
      triggeredValues.some(
        triggered => triggered.toLowerCase() === armed.toLowerCase()
      )
    );
    if (sharedValue) {
      context.addIssue({
        code: 'custom',
        path: ['armedValues'],
        message: `“${sharedValue}” cannot mean both sprung and set.`,
      });
    }
  })
  .transform(
    ({
      mode,
      field,
      triggeredValues,
      armedValues,
      batteryPctField,
      signalTimeoutMin,
    }): UpdateTrapTypeRequest => ({
      signalTimeoutMin,
      uplinkMapping:
        mode === 'counter'
          ? { counterField: field, batteryPctField }
          : {
              stateField: field,
              triggeredValues,
              armedValues,
              batteryPctField,
            },
    })
  );

export type UplinkMappingValues = z.input<typeof uplinkMappingSchema>;

export function getUplinkMappingValues({
  uplinkMapping: mapping,
  signalTimeoutMin,
}: Pick<TrapType, 'uplinkMapping' | 'signalTimeoutMin'>): UplinkMappingValues {
  return {
    mode: mapping?.counterField ? 'counter' : 'state',
    field: mapping?.counterField ?? mapping?.stateField ?? '',
    triggeredValues: formatValueList(mapping?.triggeredValues),
    armedValues: formatValueList(mapping?.armedValues),
    batteryPctField: mapping?.batteryPctField ?? '',
    signalTimeoutMin,
  };
}
