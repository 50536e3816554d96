import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/config/limits';
import { useDialog } from '@/contexts/DialogContext';
import { useConfirmDeletion } from '@/hooks/forms/useConfirmDeletion';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { useCustomerTraps } from '@/hooks/traps/useTraps';
import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from '@/services/customers.service';
import { customersStore } from '@/stores/resourceStores';
import type { Customer } from '@/types/api';
import { formatCount } from '@/utils/formatText';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalEmailSchema,
} from '@/utils/forms/fieldSchemas';
import { pickChangedFields } from '@/utils/forms/pickChangedFields';

const customerFormSchema = z.object({
  name: createRequiredTextSchema('Enter the customer’s name.'),
  addressText: createOptionalTextSchema(),
  contactName: createOptionalTextSchema(),
  phone: createOptionalTextSchema(),
  email: optionalEmailSchema,
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

/** Edits `original`, or without it creates a customer. */
export function useCustomerForm(original: Customer | undefined) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { confirmDeletion, isDeleting } = useConfirmDeletion();
  const traps = useCustomerTraps(original?.id);
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: {
      name: original?.name ?? '',
      addressText: original?.addressText ?? '',
      contactName: original?.contactName ?? '',
      phone: original?.phone ?? '',
      email: original?.email ?? '',
      notes: original?.notes ?? '',
    },
  });
  const { allowLeaving, closeAfterSave } = useFormExit(form.formState.isDirty);

  const submission = useFormSubmit(form, async fields => {
    const customer = original
      ? await updateCustomer(original.id, pickChangedFields(original, fields))
      : await createCustomer(fields);
    customersStore.putRecords([customer]);
    closeAfterSave(`${customer.name} ${original ? 'saved' : 'added'}`);
  });

  async function requestDeletion({ id, name }: Customer): Promise<void> {
    if (traps.length > 0) {
      await showDialog({
        title: `${name} still has ${formatCount(traps.length, 'trap')}`,
        message: 'Delete its traps, or move them to another customer, first.',
        icon: 'lock-closed-outline',
        tone: 'warning',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    await confirmDeletion({
      name,
      consequence:
        'The customer and its sites leave the lists. Its history stays in the log.',
      deleteRecord: async () => {
        await deleteCustomer(id);
        allowLeaving();
        navigation.dispatch(StackActions.popToTop());
        customersStore.removeRecords([id]);
      },
    });
  }

  return { form, requestDeletion, isDeleting, ...submission };
}
