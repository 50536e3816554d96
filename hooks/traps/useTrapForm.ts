import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import type { Trap } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/utils/forms/fieldSchemas';
import { getPosition } from '@/utils/map/region';

import { useSaveTrap } from './useSaveTrap';
import { useTrapSuggestions } from './useTrapSuggestions';

export const trapFormSchema = z.object({
  customerId: z.string().min(1, 'Choose a customer.'),
  label: createRequiredTextSchema('Enter a label, such as T-01.'),
  typeId: z.string().min(1, 'Choose a trap type.'),
  hardwareId: createOptionalTextSchema(),
  siteId: z.string().nullable(),
  locationNote: createOptionalTextSchema(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

type TrapFormValues = z.input<typeof trapFormSchema>;

function toFormValues(trap: Trap): TrapFormValues {
  return {
    customerId: trap.customerId,
    label: trap.label,
    typeId: trap.typeId,
    hardwareId: trap.hardwareId ?? '',
    siteId: trap.siteId,
    locationNote: trap.locationNote ?? '',
    position: getPosition(trap),
  };
}

/** Edits `original`, or without it creates a trap from the route's `params`. */
export function useTrapForm(
  original: Trap | undefined,
  params: RootStackParamList['TrapForm']
) {
  const suggestFields = useTrapSuggestions();
  const [defaultValues] = useState<TrapFormValues>(() => {
    if (original) return toFormValues(original);
    const { customerId = '', hardwareId = '', siteId } = params;
    const suggestions = suggestFields(customerId);
    return {
      ...suggestions,
      customerId,
      hardwareId,
      siteId: siteId ?? suggestions.siteId,
      locationNote: '',
      position: null,
    };
  });
  const form = useForm({
    resolver: zodResolver(trapFormSchema),
    defaultValues,
  });
  const { closeAfterSave } = useFormExit(form.formState.isDirty);
  const saveTrap = useSaveTrap(original);

  const { setValue } = form;
  const { pickedPosition } = params;
  useEffect(() => {
    if (!pickedPosition) return;
    setValue('position', pickedPosition, { shouldDirty: true });
  }, [pickedPosition, setValue]);

  /** A new trap's suggestions follow the customer, unless the user has replaced them. */
  function selectCustomer(customerId: string): void {
    const previousCustomerId = form.getValues('customerId');
    if (customerId === previousCustomerId) return;
    setValue('customerId', customerId, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setValue('siteId', null);
    if (original) return;

    const previousSuggestions = suggestFields(previousCustomerId);
    const suggestions = suggestFields(customerId);
    setValue('siteId', suggestions.siteId);
    for (const name of ['label', 'typeId'] as const) {
      if (form.getValues(name) !== previousSuggestions[name]) continue;
      setValue(name, suggestions[name]);
      form.clearErrors(name);
    }
  }

  const submission = useFormSubmit(form, async ({ position, ...fields }) => {
    await saveTrap({
      ...fields,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    });
    closeAfterSave(`${fields.label} ${original ? 'saved' : 'added'}`);
  });

  return { form, selectCustomer, ...submission };
}
