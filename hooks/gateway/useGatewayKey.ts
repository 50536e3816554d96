import { useState } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useAction } from '@/hooks/forms/useAction';
import { createGatewayKey } from '@/services/gateway.service';
import { gatewayStore } from '@/stores/resourceStores';

/** `newKey` exists only in this hook's state: the server keeps a hash, and the phone stores nothing. */
export function useGatewayKey(hasKey: boolean) {
  const showDialog = useDialog();
  const requireConnection = useRequireConnection();
  const { runAction, isRunning } = useAction();
  const [newKey, setNewKey] = useState<string | null>(null);

  async function createKey(): Promise<void> {
    if (!requireConnection('Creating a key')) return;
    const isConfirmed =
      !hasKey ||
      (await showDialog({
        title: 'Replace the gateway key?',
        message:
          'The current key stops working at once. Until your network has the new one, no trap is heard and catches can be missed.',
        icon: 'key-outline',
        tone: 'danger',
        confirmLabel: 'Replace',
      }));
    if (!isConfirmed) return;
    await runAction(async () => {
      setNewKey((await createGatewayKey()).key);
      await gatewayStore.refresh();
    });
  }

  return { newKey, createKey, isCreating: isRunning };
}
