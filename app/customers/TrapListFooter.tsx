import { StyleSheet, View } from 'react-native';

import { ShortcutRow } from '@/components/customers/ShortcutRow';
import { PendingState } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useCustomerNavigation } from '@/hooks/customers/useCustomerNavigation';
import type { useCustomerTrapList } from '@/hooks/customers/useCustomerTrapList';
import { spacing } from '@/theme';

interface TrapListFooterProps {
  customerId: string;
  list: ReturnType<typeof useCustomerTrapList>;
}

/** Ends a customer's trap list with the ways to add to it. */
export function TrapListFooter({ customerId, list }: TrapListFooterProps) {
  const links = useCustomerNavigation(customerId);
  if (list.status !== 'ready') {
    return (
      <PendingState subject="traps" error={list.error} onRetry={list.refresh} />
    );
  }

  if (list.items.length === 0) {
    return (
      <EmptyState
        icon="cube-outline"
        title="No traps yet"
        message="Add a single trap, or a whole numbered series at once."
      >
        <Button icon="add" label="Add trap" onPress={links.openTrapForm} />
        <Button
          variant="secondary"
          label="Add several"
          onPress={links.openTrapBatchForm}
        />
        <Button variant="text" label="Add site" onPress={links.openSiteForm} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.footer}>
      <ShortcutRow
        variant="secondary"
        shortcuts={[
          { label: 'Add trap', onPress: links.openTrapForm },
          { label: 'Add several', onPress: links.openTrapBatchForm },
          { label: 'Add site', onPress: links.openSiteForm },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
