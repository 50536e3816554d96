import { useController } from 'react-hook-form';

import { FieldFrame } from '@/components/forms';
import { Chip, ChipRow } from '@/components/ui';
import type { UplinkMappingControl } from '@/hooks/gateway/useUplinkMappingForm';
import { formatTimeout } from '@/utils/formatTime';
import {
  getSignalTimeoutMin,
  REPORT_INTERVALS_MIN,
} from '@/utils/gateway/uplinkMappingSchema';

interface ReportIntervalFieldProps {
  control: UplinkMappingControl;
}

/** Asks for the report interval, which owners know, and sets the signal timeout from it. */
export function ReportIntervalField({ control }: ReportIntervalFieldProps) {
  const { field, fieldState } = useController({
    control,
    name: 'signalTimeoutMin',
  });
  return (
    <FieldFrame
      label="The trap reports every"
      hint={
        field.value
          ? `A trap that is silent for ${formatTimeout(field.value)} raises an alert.`
          : 'This sets the type’s signal timeout.'
      }
      error={fieldState.error?.message}
    >
      <ChipRow>
        {REPORT_INTERVALS_MIN.map(intervalMin => (
          <Chip
            key={intervalMin}
            role="radio"
            label={formatTimeout(intervalMin)}
            isSelected={getSignalTimeoutMin(intervalMin) === field.value}
            onPress={() => field.onChange(getSignalTimeoutMin(intervalMin))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
