import { useCallback } from 'react';

import { renderCustomerDocument } from '@/components/print/customerDocument';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { fetchCustomerReport } from '@/services/customers.service';
import { createBaseName } from '@/services/export/fileName';
import { printPdf } from '@/services/export/printPdf';
import { getDeviceTimeZone } from '@/utils/formatTime';
import type { DayRange } from '@/utils/period';

import { useExport } from './useExport';

export function useCustomerReport(
  customerId: string,
  { from, to }: DayRange,
  siteId: string | undefined
) {
  const fetchReport = useCallback(
    (signal?: AbortSignal) =>
      fetchCustomerReport(
        customerId,
        { from, to, siteId, timeZone: getDeviceTimeZone() },
        signal
      ),
    [customerId, from, to, siteId]
  );
  const preview = useServerQuery(fetchReport, {
    resources: ['notifications', 'visits'],
  });
  const { runExport, ...exportState } = useExport();

  const shareReport = () =>
    runExport(async context => {
      // The PDF carries the time of printing, and the preview may be older.
      const report = await fetchReport(context.signal);
      return printPdf(
        renderCustomerDocument(report, new Date()),
        createBaseName(
          'Report',
          [report.customer.name, report.site?.name],
          report
        ),
        context
      );
    });

  return { preview, exportState, shareReport };
}
