import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/theme';

interface SequenceButtonsProps extends PropsWithChildren {
  /** Absent when no trap follows. */
  onSkip: (() => void) | undefined;
  isSaving: boolean;
}

/** Skip, beside the main button of a screen that goes from trap to trap. */
export function SequenceButtons({
  onSkip,
  isSaving,
  children,
}: SequenceButtonsProps) {
  return (
    <View style={styles.row}>
      {onSkip && (
        <Button
          variant="secondary"
          label="Skip"
          disabled={isSaving}
          onPress={onSkip}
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
