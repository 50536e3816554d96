import type { DialogOptions } from '@/components/modals';
import { useToast } from '@/contexts/ToastContext';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { playSuccessHaptic } from '@/utils/haptics';

import { useDiscardGuard } from './useDiscardGuard';

/** Guards a form's unsaved input, and closes the form after a save. */
export function useFormExit(
  hasUnsavedInput: boolean,
  dialogOptions?: DialogOptions
) {
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(hasUnsavedInput, dialogOptions);

  function close(): void {
    allowLeaving();
    closeScreen();
  }

  function closeAfterSave(message: string): void {
    playSuccessHaptic();
    showToast({ message });
    close();
  }

  return { allowLeaving, close, closeAfterSave };
}
