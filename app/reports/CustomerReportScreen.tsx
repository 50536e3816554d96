import { useState } from 'react';

import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { ShareFooter } from '@/components/reports/ShareFooter';
import { ErrorState, SkeletonList } from '@/components/ui';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useCustomerSites } from '@/hooks/customers/useSites';
import { useCustomerReport } from '@/hooks/reports/useCustomerReport';
import { useNow } from '@/hooks/useNow';
import { hasErrorCode } from '@/types/errors';
import type { RootScreenProps } from '@/types/navigation';
import { describeError } from '@/utils/describeError';
import { resolvePeriod, type Period } from '@/utils/period';

import { ReportScopeFields } from './ReportScopeFields';

/** The period's length is the only input that the server can refuse. */
function describeReportError(error: unknown): string {
  return hasErrorCode(error, 'invalid')
    ? 'A report covers up to 10 years. Choose a shorter period.'
    : describeError(error);
}

export function CustomerReportScreen({
  route,
}: RootScreenProps<'CustomerReport'>) {
  const { customerId } = route.params;
  const now = useNow();
  const customer = useCustomer(customerId);
  const sites = useCustomerSites(customerId);
  const [period, setPeriod] = useState<Period>('last12Months');
  const [siteId, setSiteId] = useState<string>();
  const site = sites.find(({ id }) => id === siteId);
  const { preview, exportState, shareReport } = useCustomerReport(
    customerId,
    resolvePeriod(period, now),
    site?.id
  );

  return (
    <Screen
      header={<StackHeader title="Report" subtitle={customer?.name} />}
      footer={
        <ShareFooter
          label="Share PDF"
          exportState={exportState}
          disabled={!preview.data}
          onShare={shareReport}
        />
      }
    >
      <ScrollContent onRefresh={preview.refresh}>
        <ReportScopeFields
          period={period}
          sites={sites}
          site={site}
          now={now}
          onChangePeriod={setPeriod}
          onChangeSite={setSiteId}
        />
        {preview.data && <ReportPreview report={preview.data} />}
        {preview.status === 'loading' && <SkeletonList rowCount={3} />}
        {preview.status === 'error' && (
          <ErrorState
            title="Could not load the report"
            message={describeReportError(preview.error)}
            onRetry={preview.refresh}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
