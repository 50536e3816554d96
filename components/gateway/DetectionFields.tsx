import { useController, useWatch } from 'react-hook-form';

import { Notice, SegmentedControl } from '@/components/ui';
import type { UplinkMappingControl } from '@/hooks/gateway/useUplinkMappingForm';
import type { UplinkField } from '@/types/api';

import { StateValuesInput } from './StateValuesInput';
import { UplinkFieldInput } from './UplinkFieldInput';

interface DetectionFieldsProps {
  control: UplinkMappingControl;
  reportedFields: UplinkField[];
}

const MODE_SEGMENTS = [
  { value: 'state', label: 'Sprung or set' },
  { value: 'counter', label: 'Running count' },
];

export function DetectionFields({
  control,
  reportedFields,
}: DetectionFieldsProps) {
  const { field: mode } = useController({ control, name: 'mode' });
  const path = useWatch({ control, name: 'field' }).trim();
  const reportedField = reportedFields.find(
    field => field.path.toLowerCase() === path.toLowerCase()
  );
  const sampleValues = reportedField?.sampleValues ?? [];
  const isCounter = mode.value === 'counter';

  return (
    <>
      <SegmentedControl
        segments={MODE_SEGMENTS}
        selectedValue={mode.value}
        onChange={mode.onChange}
      />
      <UplinkFieldInput
        control={control}
        name="field"
        label={isCounter ? 'Counter field' : 'State field'}
        hint={
          isCounter
            ? 'For self-resetting traps. Each rise counts as that many activations.'
            : 'A change from set to sprung counts as one activation.'
        }
        reportedFields={reportedFields}
      />
      {path !== '' && reportedFields.length > 0 && !reportedField && (
        <Notice message={`No trap of this type has sent “${path}” lately.`} />
      )}
      {!isCounter && (
        <>
          <StateValuesInput
            control={control}
            name="triggeredValues"
            label="Sprung when it is"
            hint="Separate several values with commas."
            sampleValues={sampleValues}
          />
          <StateValuesInput
            control={control}
            name="armedValues"
            label="Set when it is"
            isOptional
            hint="If you leave this blank, every other value means set."
            sampleValues={sampleValues}
          />
        </>
      )}
    </>
  );
}
