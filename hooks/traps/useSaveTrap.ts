import { useDialog } from '@/contexts/DialogContext';
import { createTrap, updateTrap } from '@/services/traps.service';
import { customersStore, trapsStore } from '@/stores/resourceStores';
import type { CreateTrapRequest, Trap, UpdateTrapRequest } from '@/types/api';
import { hasErrorCode } from '@/types/errors';
import { joinParts } from '@/utils/formatText';
import { pickChangedFields } from '@/utils/forms/pickChangedFields';

function createUpdateRequest(
  original: Trap,
  fields: CreateTrapRequest
): UpdateTrapRequest {
  const changes = pickChangedFields(original, fields);
  // The server refuses one coordinate without the other.
  return 'lat' in changes || 'lng' in changes
    ? { ...changes, lat: fields.lat, lng: fields.lng }
    : changes;
}

function describeTrap(trapId: string): string {
  const trap = trapsStore.getState().itemsById.get(trapId);
  if (!trap) return 'Another trap';
  const customer = customersStore.getState().itemsById.get(trap.customerId);
  return joinParts([trap.label, customer?.name], ' at ');
}

/**
 * Returns a function that creates a trap, or updates `original`. When another
 * trap holds the hardware ID it offers to move it, and rejects if declined.
 */
export function useSaveTrap(original: Trap | undefined) {
  const showDialog = useDialog();

  async function sendTrap(fields: CreateTrapRequest): Promise<void> {
    const trap = original
      ? await updateTrap(original.id, createUpdateRequest(original, fields))
      : await createTrap(fields);
    trapsStore.putRecords([trap]);
  }

  return async function saveTrap(fields: CreateTrapRequest): Promise<void> {
    try {
      await sendTrap(fields);
    } catch (error) {
      const holderId =
        hasErrorCode(error, 'hardware_id_taken') && error.conflictingTrapId;
      if (!holderId) throw error;

      const shouldMove = await showDialog({
        title: `Move this ID to ${fields.label}?`,
        message: `${describeTrap(holderId)} has the hardware ID ${fields.hardwareId}. That trap keeps its history and counter, but is no longer monitored.`,
        icon: 'swap-horizontal',
        tone: 'warning',
        confirmLabel: 'Move ID',
      });
      if (!shouldMove) throw error;
      await sendTrap({ ...fields, moveHardwareId: true });
      void trapsStore.refresh([holderId]);
    }
  };
}
