import { useAction } from '@/hooks/forms/useAction';
import { setTrapPosition } from '@/services/traps.service';
import { trapsStore } from '@/stores/resourceStores';
import type { Position, Trap } from '@/types/api';

export function useTrapPosition({ id, label }: Trap) {
  const { runAction, isRunning } = useAction();

  function savePosition(position: Position): Promise<boolean> {
    return runAction(
      async () => trapsStore.putRecords([await setTrapPosition(id, position)]),
      `Position of ${label} saved`
    );
  }

  return { savePosition, isSaving: isRunning };
}
