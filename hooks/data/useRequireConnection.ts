import { useCallback } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { connectionStore } from '@/stores/connectionStore';
import { synchronizeNow } from '@/stores/synchronizer';

/**
 * Returns a guard that is true when online. Offline it tells the user that
 * `action`, such as "Adding a trap", needs a connection.
 */
export function useRequireConnection(): (action: string) => boolean {
  const showDialog = useDialog();
  return useCallback(
    action => {
      if (connectionStore.getState().isOnline) return true;
      void synchronizeNow();
      void showDialog({
        title: `${action} needs a connection`,
        message:
          'Try again when you are back online. Visits, notes and confirmations work without one.',
        icon: 'cloud-offline-outline',
        tone: 'warning',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return false;
    },
    [showDialog]
  );
}
