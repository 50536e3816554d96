import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { resetTrapCounter } from '@/services/traps.service';
import { trapsStore } from '@/stores/resourceStores';
import { reasonSchema } from '@/utils/forms/fieldSchemas';

const counterResetSchema = z.object({ reason: reasonSchema });

export function useCounterResetForm(trapId: string) {
  // A retry after a lost response must not reset the counter a second time.
  const [clientId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(counterResetSchema),
    defaultValues: { reason: '' },
  });
  const { closeAfterSave } = useFormExit(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ reason }) => {
    const trap = await resetTrapCounter(trapId, { clientId, reason });
    trapsStore.putRecords([trap]);
    closeAfterSave(`${trap.label} counter reset`);
  });
  return { form, ...submission };
}
