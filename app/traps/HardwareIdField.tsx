import { useController, type FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/forms';
import { DeviceSuggestions } from '@/components/traps/DeviceSuggestions';
import { useQuarantinedDevices } from '@/hooks/gateway/useQuarantinedDevices';
import { useNow } from '@/hooks/useNow';

/** The hardware ID, with the unknown devices that match what is typed. */
export function HardwareIdField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>
) {
  const { control, name, isOptional } = props;
  const { field } = useController({ control, name });
  const { quarantinedDevices } = useQuarantinedDevices();
  const now = useNow();

  return (
    <>
      <FormTextField
        label="Hardware ID"
        placeholder="As printed on the device"
        hint={
          isOptional && field.value.trim() === ''
            ? 'Without one, this is a manual trap that sends no alerts.'
            : 'Letter case, spaces, colons and dashes do not matter.'
        }
        autoCapitalize="characters"
        autoCorrect={false}
        {...props}
      />
      <DeviceSuggestions
        devices={quarantinedDevices}
        query={field.value}
        now={now}
        onSelect={field.onChange}
      />
    </>
  );
}
