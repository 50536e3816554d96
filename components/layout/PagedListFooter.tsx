import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import type { PagedList } from '@/hooks/data/usePagedList';
import { spacing } from '@/theme';
import { describeError } from '@/utils/describeError';

interface PagedListFooterProps {
  list: Omit<PagedList<unknown>, 'items'>;
  /** What the list holds, to complete "Could not load …". */
  subject: string;
}

/** Ends a paged list: a spinner while rows load, or why rows are missing and Retry. */
export function PagedListFooter({ list, subject }: PagedListFooterProps) {
  const palette = usePalette();
  const { error, hasMore, isFromCache, isLoadingMore } = list;
  if (!hasMore && !isFromCache) return null;

  return (
    <View style={styles.footer}>
      {error && !isLoadingMore ? (
        <>
          <AppText variant="detail" color="textTertiary" style={styles.message}>
            Could not load {list.status === 'ready' && 'the rest of '}
            {subject}. {describeError(error)}
          </AppText>
          <Button
            variant="outline"
            icon="refresh"
            label="Retry"
            onPress={isFromCache ? list.refresh : list.loadMore}
          />
        </>
      ) : (
        <ActivityIndicator
          accessibilityLabel={`Loading ${subject}`}
          color={palette.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  message: { textAlign: 'center' },
});
