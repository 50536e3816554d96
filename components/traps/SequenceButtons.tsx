import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCARD_DIALOG } from '@/components/modals';
import { Button } from '@/components/ui';
import { useDialog } from '@/contexts/DialogContext';
import { spacing } from '@/theme';

interface SequenceButtonsProps extends PropsWithChildren {
  /** Absent when no trap follows. */
  onSkip: (() => void) | undefined;
  hasUnsavedInput: boolean;
  isSaving: boolean;
}

/** Skip, beside the main button of a screen that goes from trap to trap. */
export function SequenceButtons({
  onSkip,
  hasUnsavedInput,
  isSaving,
  children,
}: SequenceButtonsProps) {
  const showDialog = useDialog();

  async function requestSkip() {
    if (!hasUnsavedInput || (await showDialog(DISCARD_DIALOG))) onSkip?.();
  }

  return (
    <View style={styles.row}>
      {onSkip && (
        <Button
          variant="secondary"
          label="Skip"
          disabled={isSaving}
          onPress={requestSkip}
        />
      )}
      <View style={styles.mainButton}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
