import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** A column of cards. Content that grows with the data belongs in a `ListContent`. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={[styles.column, padding]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md },
});
