import {
  describeAlertCounts,
  describeReportingTraps,
} from '@/components/alerts/alertTexts';
import { PageHeader, PendingContent, Screen } from '@/components/layout';
import { useNotifications } from '@/hooks/useNotifications';
import { useTraps } from '@/hooks/useTraps';

import { ConfirmAllButton } from './ConfirmAllButton';
import { OpenAlertList } from './OpenAlertList';

export function AlertsScreen() {
  const { notifications, status, error, refresh } = useNotifications();
  const { traps } = useTraps();
  return (
    <Screen
      header={
        <PageHeader
          title="Alerts"
          subtitle={
            describeAlertCounts(notifications) || describeReportingTraps(traps)
          }
          action={
            notifications.length > 1 && (
              <ConfirmAllButton notifications={notifications} />
            )
          }
        />
      }
    >
      {status === 'ready' ? (
        <OpenAlertList notifications={notifications} />
      ) : (
        <PendingContent subject="alerts" error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
