import { useConfirmDeletion } from '@/hooks/forms/useConfirmDeletion';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { deleteTrap } from '@/services/traps.service';
import { trapsStore } from '@/stores/resourceStores';
import type { Trap } from '@/types/api';

/** Returns a function that asks, deletes `trap` and closes its screen. */
export function useDeleteTrap(trap: Trap): () => Promise<void> {
  const closeScreen = useCloseScreen();
  const { confirmDeletion } = useConfirmDeletion();

  return () =>
    confirmDeletion({
      name: trap.label,
      consequence:
        'It leaves the lists and the map, and sends no more alerts. Its history stays in the log.',
      deleteRecord: async () => {
        await deleteTrap(trap.id);
        closeScreen();
        trapsStore.removeRecords([trap.id]);
      },
    });
}
