import { useState } from 'react';

import {
  PageHeader,
  PendingContent,
  Screen,
  ScrollContent,
} from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useLogSelection } from '@/hooks/log/useLogSelection';
import { useNow } from '@/hooks/useNow';
import type { TabScreenProps } from '@/types/navigation';

import { LogExportSheet } from './LogExportSheet';
import { LogFilters } from './LogFilters';
import { LogTimeline } from './LogTimeline';

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>) {
  const now = useNow();
  const { selection, setSelection, filter, isFiltered } = useLogSelection(
    route.params,
    now
  );
  const log = useLogEntries(filter);
  const hasEntries = log.items.length > 0;
  const requireConnection = useRequireConnection();
  const [isExportOpen, setIsExportOpen] = useState(false);

  function renderContent() {
    if (log.status !== 'ready') {
      return (
        <PendingContent
          subject="the log"
          error={log.error}
          onRetry={log.refresh}
        />
      );
    }
    if (hasEntries) {
      return (
        <LogTimeline
          // A new filter starts at its newest entry.
          key={JSON.stringify(filter)}
          log={log}
          isCustomerShown={!selection.customer}
          now={now}
        />
      );
    }
    return (
      <ScrollContent onRefresh={log.refresh}>
        {isFiltered ? (
          <EmptyState
            icon="funnel-outline"
            title="No entries match"
            message="Nothing in the log matches these filters."
          >
            <Button label="Clear filters" onPress={() => setSelection({})} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="document-text-outline"
            title="Nothing logged yet"
            message="Every alert, visit and note is kept here for good, starting with your first trap."
          >
            <Button
              label="Go to customers"
              onPress={() => navigation.navigate('Customers')}
            />
          </EmptyState>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <PageHeader
          title="Log"
          subtitle="Everything that happened, in order"
          action={
            <Button
              variant="secondary"
              icon="share-outline"
              label="Export"
              disabled={!hasEntries && !log.isFromCache}
              onPress={() => setIsExportOpen(requireConnection('Export'))}
            />
          }
        />
      }
      toolbar={
        <LogFilters selection={selection} now={now} onChange={setSelection} />
      }
    >
      {renderContent()}
      {isExportOpen && (
        <LogExportSheet
          selection={selection}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
