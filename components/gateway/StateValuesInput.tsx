import { useController } from 'react-hook-form';

import { FormTextField } from '@/components/forms';
import { Chip, ChipRow } from '@/components/ui';
import type { UplinkMappingControl } from '@/hooks/gateway/useUplinkMappingForm';
import {
  formatValueList,
  parseValueList,
} from '@/utils/gateway/uplinkMappingSchema';

interface StateValuesInputProps {
  control: UplinkMappingControl;
  name: 'triggeredValues' | 'armedValues';
  label: string;
  hint: string;
  isOptional?: boolean;
  sampleValues: string[];
}

/** A list of values, with a chip for each one that traps have sent. */
export function StateValuesInput({
  control,
  name,
  sampleValues,
  ...fieldProps
}: StateValuesInputProps) {
  const { field } = useController({ control, name });
  const values = parseValueList(field.value);

  function toggleValue(value: string) {
    field.onChange(
      formatValueList(
        values.includes(value)
          ? values.filter(other => other !== value)
          : [...values, value]
      )
    );
  }

  return (
    <>
      <FormTextField
        {...fieldProps}
        control={control}
        name={name}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {sampleValues.length > 0 && (
        <ChipRow>
          {sampleValues.map(value => (
            <Chip
              key={value}
              role="checkbox"
              label={value}
              accessibilityLabel={`${fieldProps.label} ${value}`}
              isSelected={values.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
