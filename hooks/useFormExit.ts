import { useNavigation } from '@react-navigation/native';

import { useToast } from '@/contexts/ToastContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { playSuccessHaptic } from '@/utils/haptics';

/** Guards a form's unsaved input, and closes the form after a save. */
export function useFormExit(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(hasUnsavedInput);

  function close(): void {
    allowLeaving();
    // The user may have left while the request was under way.
    if (navigation.isFocused()) navigation.goBack();
  }

  function closeAfterSave(message: string): void {
    playSuccessHaptic();
    showToast({ message });
    close();
  }

  return { allowLeaving, close, closeAfterSave };
}
