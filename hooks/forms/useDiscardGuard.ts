import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { DISCARD_DIALOG, type DialogOptions } from '@/components/modals';
import { useDialog } from '@/contexts/DialogContext';

/**
 * Asks before the user leaves a form with unsaved input. Call the returned
 * function after a save, to let the next navigation through.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  dialogOptions: DialogOptions = DISCARD_DIALOG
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
