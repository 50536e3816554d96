import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/config/limits';
import { useConfirmDeletion } from '@/hooks/forms/useConfirmDeletion';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { useCustomerTraps } from '@/hooks/traps/useTraps';
import { createSite, deleteSite, updateSite } from '@/services/sites.service';
import { sitesStore } from '@/stores/resourceStores';
import type { Site } from '@/types/api';
import { formatCount } from '@/utils/formatText';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/utils/forms/fieldSchemas';
import { pickChangedFields } from '@/utils/forms/pickChangedFields';

const siteFormSchema = z.object({
  name: createRequiredTextSchema('Enter the site’s name.'),
  addressText: createOptionalTextSchema(),
  accessNotes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

/** Edits `original`, or without it creates a site. */
export function useSiteForm(customerId: string, original: Site | undefined) {
  const { confirmDeletion, isDeleting } = useConfirmDeletion();
  const traps = useCustomerTraps(customerId);
  const form = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: {
      name: original?.name ?? '',
      addressText: original?.addressText ?? '',
      accessNotes: original?.accessNotes ?? '',
    },
  });
  const { close, closeAfterSave } = useFormExit(form.formState.isDirty);

  const submission = useFormSubmit(form, async fields => {
    const site = original
      ? await updateSite(original.id, pickChangedFields(original, fields))
      : await createSite({ ...fields, customerId });
    sitesStore.putRecords([site]);
    closeAfterSave(`${site.name} ${original ? 'saved' : 'added'}`);
  });

  function requestDeletion({ id, name }: Site): Promise<void> {
    const trapCount = traps.filter(trap => trap.siteId === id).length;
    return confirmDeletion({
      name,
      consequence:
        trapCount > 0
          ? `The customer keeps the ${formatCount(trapCount, 'trap')} at this site.`
          : 'Its history stays in the log.',
      deleteRecord: async () => {
        await deleteSite(id);
        sitesStore.removeRecords([id]);
        close();
      },
    });
  }

  return { form, requestDeletion, isDeleting, ...submission };
}
