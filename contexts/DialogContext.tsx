import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  ConfirmDialog,
  type DialogOptions,
} from '@/components/modals/ConfirmDialog';

import { useRequiredContext } from './useRequiredContext';

/** Resolves to true when the user confirms. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

const DialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<DialogOptions | null>(null);
  const resolveOpenDialog = useRef<(isConfirmed: boolean) => void>(null);

  const showDialog = useCallback<ShowDialog>(nextOptions => {
    Keyboard.dismiss();
    // A dialog that another one replaces counts as cancelled.
    resolveOpenDialog.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveOpenDialog.current = resolve;
    });
  }, []);

  const closeDialog = useCallback((isConfirmed: boolean) => {
    resolveOpenDialog.current?.(isConfirmed);
    setOptions(null);
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View
        style={styles.content}
        aria-hidden={options !== null}
        collapsable={false}
      >
        {children}
      </View>
      {options && <ConfirmDialog {...options} onClose={closeDialog} />}
    </DialogContext>
  );
}

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

const styles = StyleSheet.create({ content: { flex: 1 } });
