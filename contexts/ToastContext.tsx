import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';

import { Toast, type ToastOptions } from '@/components/modals/Toast';
import { announceMessage } from '@/components/ui/useAnnouncement';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new one replaces the visible one. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<{
    id: number;
    options: ToastOptions;
  } | null>(null);
  const lastToastId = useRef(0);

  const showToast = useCallback<ShowToast>(options => {
    lastToastId.current += 1;
    setToast({ id: lastToastId.current, options });
    announceMessage(options.message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          {...toast.options}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
