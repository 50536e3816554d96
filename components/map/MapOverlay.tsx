import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui';
import { spacing } from '@/theme';

/** Stacks controls at the bottom of a map, and lets touches between them through. */
export function MapOverlay({ children }: PropsWithChildren) {
  return (
    <View pointerEvents="box-none" style={styles.overlay}>
      <CompactTextScope>{children}</CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
