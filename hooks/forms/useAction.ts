import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/utils/describeError';
import { playSuccessHaptic } from '@/utils/haptics';

/** Runs a change that has no form, such as a deletion, and reports its outcome in a toast. */
export function useAction() {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  /** Resolves to whether `action` succeeded. */
  async function runAction(
    action: () => Promise<unknown>,
    successMessage?: string
  ): Promise<boolean> {
    setIsRunning(true);
    try {
      await action();
      playSuccessHaptic();
      if (successMessage) showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ message: describeError(error), tone: 'danger' });
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
