import { setTrapPosition } from '@/services/traps.service';
import { trapsStore } from '@/stores/resourceStores';
import type { Position } from '@/types/api';

import { useAction } from './useAction';

export function useTrapPosition(trapId: string) {
  const { runAction, isRunning } = useAction();

  function savePosition(position: Position): Promise<boolean> {
    return runAction(
      async () =>
        trapsStore.putRecords([await setTrapPosition(trapId, position)]),
      'Position saved'
    );
  }

  return { savePosition, isSaving: isRunning };
}
