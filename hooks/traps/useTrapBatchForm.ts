import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MAX_BATCH_TRAP_COUNT } from '@/config/limits';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { createTrapBatch } from '@/services/traps.service';
import { trapsStore } from '@/stores/resourceStores';
import { formatCount, formatNumber } from '@/utils/formatText';
import { createOptionalIntegerSchema } from '@/utils/forms/fieldSchemas';
import {
  createLabelSequence,
  createTakenLabelTest,
  isNumberedLabel,
} from '@/utils/traps/trapLabels';

import { trapFormSchema } from './useTrapForm';
import { useCustomerTraps } from './useTraps';
import { useTrapSuggestions } from './useTrapSuggestions';

const DEFAULT_TRAP_COUNT = '10';

const sequenceSchema = z.object({
  firstLabel: trapFormSchema.shape.label.refine(
    isNumberedLabel,
    'Include a number to count up from, as in T-01.'
  ),
  trapCount: createOptionalIntegerSchema(1, MAX_BATCH_TRAP_COUNT).pipe(
    z.number('Enter the number of traps.')
  ),
});

const batchFormSchema = trapFormSchema
  .pick({ typeId: true, siteId: true })
  .extend(sequenceSchema.shape);

function describeTakenLabels([firstLabel, ...otherLabels]: string[]): string {
  return otherLabels.length === 0
    ? `${firstLabel} is already in use.`
    : `${firstLabel} and ${formatNumber(otherLabels.length)} more are already in use.`;
}

export function useTrapBatchForm(customerId: string) {
  const traps = useCustomerTraps(customerId);
  const isTaken = useMemo(() => createTakenLabelTest(traps), [traps]);
  const suggestFields = useTrapSuggestions();
  const [suggestions] = useState(() => suggestFields(customerId));
  const form = useForm({
    resolver: zodResolver(batchFormSchema),
    defaultValues: {
      firstLabel: suggestions.label,
      trapCount: DEFAULT_TRAP_COUNT,
      typeId: suggestions.typeId,
      siteId: suggestions.siteId,
    },
  });
  const { closeAfterSave } = useFormExit(form.formState.isDirty);

  const { data: sequence } = sequenceSchema.safeParse(
    useWatch({ control: form.control })
  );
  const labels = sequence
    ? createLabelSequence(sequence.firstLabel, sequence.trapCount)
    : [];

  const submission = useFormSubmit(form, async ({ typeId, siteId }) => {
    const takenLabels = labels.filter(isTaken);
    if (takenLabels.length > 0) {
      const message = describeTakenLabels(takenLabels);
      form.setError('firstLabel', { message }, { shouldFocus: true });
      return;
    }
    const page = await createTrapBatch({ customerId, typeId, siteId, labels });
    trapsStore.putRecords(page.items);
    closeAfterSave(`${formatCount(labels.length, 'trap')} added`);
  });

  return { form, labels, isTaken, ...submission };
}
