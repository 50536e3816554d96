import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';

import { useDialog } from '@/contexts/DialogContext';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useAction } from '@/hooks/forms/useAction';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { listUplinkFields, updateTrapType } from '@/services/trapTypes.service';
import { trapTypesStore } from '@/stores/resourceStores';
import type { TrapType, UpdateTrapTypeRequest } from '@/types/api';
import {
  getUplinkMappingValues,
  uplinkMappingSchema,
  XIGNAL_MAPPING,
} from '@/utils/gateway/uplinkMappingSchema';

export function useUplinkMappingForm(trapType: TrapType) {
  const { id, name } = trapType;
  const showDialog = useDialog();
  const { runAction, isRunning: isRemoving } = useAction();
  const reportedFields = useServerQuery(
    useCallback(() => listUplinkFields(id), [id]),
    { resources: ['traps'] }
  );
  const form = useForm({
    resolver: zodResolver(uplinkMappingSchema),
    defaultValues: getUplinkMappingValues(trapType),
  });
  const { close, closeAfterSave } = useFormExit(form.formState.isDirty);

  async function saveType(request: UpdateTrapTypeRequest) {
    trapTypesStore.putRecords([await updateTrapType(id, request)]);
  }

  const submission = useFormSubmit(form, async request => {
    await saveType(request);
    closeAfterSave('Detection saved');
  });

  function applyXignalPreset() {
    const values = getUplinkMappingValues({
      uplinkMapping: XIGNAL_MAPPING,
      signalTimeoutMin: form.getValues('signalTimeoutMin'),
    });
    form.reset(values, { keepDefaultValues: true });
  }

  async function removeMapping() {
    const isConfirmed = await showDialog({
      title: 'Turn off detection?',
      message: `LoRaWAN traps of the type ${name} will keep reporting, but their catches will raise no alert.`,
      icon: 'flash-off-outline',
      tone: 'danger',
      confirmLabel: 'Turn off',
    });
    if (
      isConfirmed &&
      (await runAction(
        () => saveType({ uplinkMapping: null }),
        'Detection turned off'
      ))
    )
      close();
  }

  return {
    form,
    ...submission,
    reportedFields,
    applyXignalPreset,
    removeMapping,
    isRemoving,
  };
}

export type UplinkMappingControl = ReturnType<
  typeof useUplinkMappingForm
>['form']['control'];
