import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField, InputButton } from '@/components/forms';
import { OptionSheet } from '@/components/modals';
import type { UplinkMappingControl } from '@/hooks/gateway/useUplinkMappingForm';
import type { UplinkField } from '@/types/api';
import { formatValueList } from '@/utils/gateway/uplinkMappingSchema';

interface UplinkFieldInputProps {
  control: UplinkMappingControl;
  name: 'field' | 'batteryPctField';
  label: string;
  hint: string;
  isOptional?: boolean;
  reportedFields: UplinkField[];
}

/** A path that is picked from the fields that traps sent, or typed before any has reported. */
export function UplinkFieldInput({
  control,
  name,
  reportedFields,
  ...fieldProps
}: UplinkFieldInputProps) {
  const { field } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <FormTextField
        {...fieldProps}
        control={control}
        name={name}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          reportedFields.length > 0 && (
            <InputButton
              icon="chevron-down"
              accessibilityLabel={`Choose ${fieldProps.label.toLowerCase()}`}
              onPress={() => setIsPicking(true)}
            />
          )
        }
      />
      {isPicking && (
        <OptionSheet
          title="Fields that these traps sent"
          options={reportedFields.map(({ path, sampleValues }) => ({
            value: path,
            label: path,
            description: formatValueList(sampleValues),
          }))}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
