import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { DialogOptions } from '@/components/modals/ConfirmDialog';
import { useDialog } from '@/contexts/DialogContext';

const DISCARD_DIALOG: DialogOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  icon: 'trash-outline',
  tone: 'danger',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the user leaves a form with unsaved input. Call the returned
 * function after a save, to let the next navigation through.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  dialogOptions = DISCARD_DIALOG
): () => void {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current || (await showDialog(dialogOptions));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
