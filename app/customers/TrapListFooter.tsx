import { StyleSheet, View } from 'react-native';

import { ShortcutRow } from '@/components/customers/ShortcutRow';
import { EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import { useCustomerNavigation } from '@/hooks/useCustomerNavigation';
import type { useCustomerTrapList } from '@/hooks/useCustomerTrapList';
import { spacing } from '@/theme';
import { describeError } from '@/utils/describeError';

interface TrapListFooterProps {
  customerId: string;
  list: ReturnType<typeof useCustomerTrapList>;
}

/** Ends a customer's trap list with the ways to add to it. */
export function TrapListFooter({ customerId, list }: TrapListFooterProps) {
  const links = useCustomerNavigation(customerId);
  if (list.status === 'loading') return <SkeletonList rowCount={3} />;
  if (list.status === 'error') {
    return (
      <ErrorState
        title="Could not load traps"
        message={describeError(list.error)}
        onRetry={list.refresh}
      />
    );
  }

  return (
    <View style={styles.footer}>
      {list.items.length === 0 && (
        <EmptyState
          icon="cube-outline"
          title="No traps yet"
          message="Add one trap, or a numbered series. Sites are for a customer with several addresses."
        />
      )}
      <ShortcutRow
        variant="secondary"
        shortcuts={[
          { label: 'Add trap', icon: 'add', onPress: links.openTrapForm },
          { label: 'Add several', onPress: links.openTrapBatchForm },
          { label: 'Add site', onPress: links.openSiteForm },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
