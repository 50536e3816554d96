import { ServiceDueList } from '@/app/service/ServiceDueList';
import {
  describeAlertCounts,
  describeReportingTraps,
  describeServiceDue,
} from '@/components/alerts/alertTexts';
import { PageHeader, PendingContent, Screen } from '@/components/layout';
import { Notice, SegmentedControl } from '@/components/ui';
import { useNotifications } from '@/hooks/alerts/useNotifications';
import { useConnection } from '@/hooks/data/useConnection';
import { useServiceDue } from '@/hooks/service/useServiceDue';
import { useTraps } from '@/hooks/traps/useTraps';
import { isConnectionError } from '@/types/errors';
import type { TabScreenProps } from '@/types/navigation';
import { describeError } from '@/utils/describeError';
import { formatNumber, joinParts } from '@/utils/formatText';

import { ConfirmAllButton } from './ConfirmAllButton';
import { OpenAlertList } from './OpenAlertList';

function formatSegmentLabel(label: string, count: number): string {
  return joinParts([label, count > 0 && formatNumber(count)]);
}

export function AlertsScreen({ navigation, route }: TabScreenProps<'Alerts'>) {
  const segment = route.params?.segment ?? 'open';
  const { notifications, status, error } = useNotifications();
  const { traps, status: trapsStatus } = useTraps();
  const { trapCount, customerCount } = useServiceDue();
  const { isOnline, synchronizeNow } = useConnection();

  function getSubtitle() {
    if (segment === 'open' && notifications.length > 0)
      return describeAlertCounts(notifications);
    if (trapsStatus !== 'ready')
      return trapsStatus === 'loading' ? 'Loading…' : 'Not loaded';
    if (segment === 'serviceDue')
      return describeServiceDue(trapCount, customerCount);
    return isOnline
      ? describeReportingTraps(traps)
      : 'Waiting for a connection';
  }

  function renderContent() {
    if (segment === 'serviceDue') return <ServiceDueList />;
    if (status === 'ready')
      return <OpenAlertList notifications={notifications} />;
    return (
      <PendingContent subject="alerts" error={error} onRetry={synchronizeNow} />
    );
  }

  // The offline banner already covers connection errors.
  const isStale =
    status === 'ready' && error !== null && !isConnectionError(error);
  const canConfirmAll = segment === 'open' && notifications.length > 1;
  return (
    <Screen
      header={
        <PageHeader
          title="Alerts"
          subtitle={getSubtitle()}
          action={
            canConfirmAll && <ConfirmAllButton notifications={notifications} />
          }
        />
      }
      toolbar={
        <>
          <SegmentedControl
            segments={[
              {
                value: 'open',
                label: formatSegmentLabel('Open', notifications.length),
              },
              {
                value: 'serviceDue',
                label: formatSegmentLabel('Service due', trapCount),
              },
            ]}
            selectedValue={segment}
            onChange={value => navigation.setParams({ segment: value })}
          />
          {isStale && (
            <Notice
              title="Alerts may be out of date"
              message={describeError(error)}
            />
          )}
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
