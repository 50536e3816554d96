import { useController } from 'react-hook-form';

import { FormTextField } from '@/components/forms';
import { AppText, Chip, ChipRow } from '@/components/ui';
import type { TrapTypeControl } from '@/hooks/trapTypes/useTrapTypeForm';
import { formatTimeout } from '@/utils/formatTime';
import { typeTimeoutSchema } from '@/utils/trapTypes/trapTypeSchema';

interface SignalTimeoutFieldProps {
  control: TrapTypeControl;
  companyTimeoutMin: number;
}

const PRESETS = [
  { label: 'Default', text: '' },
  ...[3, 49].map(hours => ({
    label: formatTimeout(hours * 60),
    text: String(hours * 60),
  })),
];

export function SignalTimeoutField({
  control,
  companyTimeoutMin,
}: SignalTimeoutFieldProps) {
  const { field } = useController({ control, name: 'signalTimeoutMin' });
  const ownTimeoutMin = typeTimeoutSchema.safeParse(field.value).data;

  return (
    <>
      <FormTextField
        control={control}
        name="signalTimeoutMin"
        label="Signal timeout"
        isOptional
        placeholder={String(companyTimeoutMin)}
        hint={
          ownTimeoutMin
            ? `A trap that is silent for ${formatTimeout(ownTimeoutMin)} raises an alert.`
            : `The default is the company’s timeout of ${formatTimeout(companyTimeoutMin)}. Traps that report once a day need their own.`
        }
        inputMode="numeric"
        returnKeyType="done"
        trailing={<AppText color="textTertiary">min</AppText>}
      />
      <ChipRow>
        {PRESETS.map(({ label, text }) => (
          <Chip
            key={text}
            role="radio"
            label={label}
            isSelected={text === field.value}
            onPress={() => field.onChange(text)}
          />
        ))}
      </ChipRow>
    </>
  );
}
