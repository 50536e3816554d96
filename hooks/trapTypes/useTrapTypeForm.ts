import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { useDialog } from '@/contexts/DialogContext';
import { useAction } from '@/hooks/forms/useAction';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { createTrapType, updateTrapType } from '@/services/trapTypes.service';
import { trapTypesStore } from '@/stores/resourceStores';
import type { TrapType } from '@/types/api';
import {
  getTrapTypeValues,
  trapTypeSchema,
} from '@/utils/trapTypes/trapTypeSchema';

/** Edits `trapType`, or adds a type when it is undefined. */
export function useTrapTypeForm(trapType: TrapType | undefined) {
  const showDialog = useDialog();
  const { runAction, isRunning: isArchiving } = useAction();
  // The mapping editor changes the signal timeout while this form is open under it.
  const values = useMemo(() => getTrapTypeValues(trapType), [trapType]);
  const form = useForm({
    resolver: zodResolver(trapTypeSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { closeAfterSave } = useFormExit(form.formState.isDirty);

  const submission = useFormSubmit(form, async request => {
    const savedType = await (trapType
      ? updateTrapType(trapType.id, request)
      : createTrapType(request));
    trapTypesStore.putRecords([savedType]);
    closeAfterSave(`${savedType.name} saved`);
  });

  async function toggleArchived({ id, name, archived }: TrapType) {
    const isConfirmed =
      archived ||
      (await showDialog({
        title: `Archive ${name}?`,
        message:
          'New traps can no longer get this type. Traps that have it keep working, and you can restore it at any time.',
        icon: 'archive-outline',
        confirmLabel: 'Archive',
      }));
    if (!isConfirmed) return;
    await runAction(
      async () =>
        trapTypesStore.putRecords([
          await updateTrapType(id, { archived: !archived }),
        ]),
      `${name} ${archived ? 'restored' : 'archived'}`
    );
  }

  return { form, ...submission, toggleArchived, isArchiving };
}

export type TrapTypeControl = ReturnType<
  typeof useTrapTypeForm
>['form']['control'];
