import { useDialog } from '@/contexts/DialogContext';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useAction } from '@/hooks/forms/useAction';
import { deleteQuarantinedDevice } from '@/services/gateway.service';
import { updateTrap } from '@/services/traps.service';
import { quarantinedDevicesStore, trapsStore } from '@/stores/resourceStores';
import type { Trap } from '@/types/api';

export function useQuarantineActions() {
  const showDialog = useDialog();
  const requireConnection = useRequireConnection();
  const { runAction } = useAction();

  async function assignDevice(hardwareId: string, trap: Trap): Promise<void> {
    const isConfirmed =
      trap.hardwareId === null ||
      (await showDialog({
        title: `Replace the ID of ${trap.label}?`,
        message: `${trap.label} keeps its history and counter. Reports from ${trap.hardwareId} will no longer count for it.`,
        icon: 'swap-horizontal',
        tone: 'warning',
        confirmLabel: 'Replace ID',
      }));
    if (!isConfirmed) return;
    await runAction(async () => {
      trapsStore.putRecords([await updateTrap(trap.id, { hardwareId })]);
      quarantinedDevicesStore.removeRecords([hardwareId]);
    }, `Assigned to ${trap.label}`);
  }

  async function dismissDevice(hardwareId: string): Promise<void> {
    if (!requireConnection('Dismissing a device')) return;
    await runAction(async () => {
      await deleteQuarantinedDevice(hardwareId);
      quarantinedDevicesStore.removeRecords([hardwareId]);
    }, 'Dismissed. It returns if it reports again.');
  }

  return { assignDevice, dismissDevice };
}
