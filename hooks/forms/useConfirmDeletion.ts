import { useDialog } from '@/contexts/DialogContext';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';

import { useAction } from './useAction';

interface Deletion {
  name: string;
  /** What the deletion does to related data, in the user's words. */
  consequence: string;
  deleteRecord: () => Promise<void>;
}

/** Asks before a deletion, and reports its outcome in a toast. */
export function useConfirmDeletion() {
  const showDialog = useDialog();
  const requireConnection = useRequireConnection();
  const { runAction, isRunning } = useAction();

  async function confirmDeletion({
    name,
    consequence,
    deleteRecord,
  }: Deletion) {
    if (!requireConnection(`Deleting ${name}`)) return;
    const isConfirmed = await showDialog({
      title: `Delete ${name}?`,
      message: consequence,
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await runAction(deleteRecord, `${name} deleted`);
  }

  return { confirmDeletion, isDeleting: isRunning };
}
