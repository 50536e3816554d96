import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useToast } from '@/contexts/ToastContext';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import type { Trap } from '@/types/api';
import { createRequiredTextSchema } from '@/utils/forms/fieldSchemas';
import { playSuccessHaptic } from '@/utils/haptics';

import { useSaveTrap } from './useSaveTrap';
import { trapFormSchema } from './useTrapForm';

const hardwareIdFormSchema = trapFormSchema
  .pick({ locationNote: true })
  .extend({
    hardwareId: createRequiredTextSchema('Enter the ID printed on the device.'),
  });

/** After a save it calls `onNext`, or without one closes the form. */
export function useHardwareIdForm(
  trap: Trap,
  onNext: (() => void) | undefined
) {
  const showToast = useToast();
  // Live updates must not change what the user's edits are compared with.
  const [original] = useState(trap);
  const form = useForm({
    resolver: zodResolver(hardwareIdFormSchema),
    defaultValues: {
      hardwareId: '',
      locationNote: original.locationNote ?? '',
    },
  });
  const { close } = useFormExit(form.formState.isDirty);
  const saveTrap = useSaveTrap(original);

  const submission = useFormSubmit(form, async fields => {
    const { customerId, label, typeId } = original;
    await saveTrap({ customerId, label, typeId, ...fields });
    playSuccessHaptic();
    showToast({ message: `Hardware ID of ${label} saved` });
    (onNext ?? close)();
  });

  return { form, ...submission };
}
