import { renderVisitDocument } from '@/components/print/visitDocument';
import { useSession } from '@/hooks/auth/useSession';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { createBaseName } from '@/services/export/fileName';
import { printPdf } from '@/services/export/printPdf';
import type { Visit } from '@/types/api';
import { getLocalDay } from '@/utils/period';

import { useExport } from './useExport';

/** Needs no connection, so that the report can be left on site. */
export function useShareVisitReport(visit: Visit) {
  const { company } = useSession();
  const customer = useCustomer(visit.customerId);
  const { runExport, ...exportState } = useExport();
  const day = getLocalDay(visit.at);

  const shareReport = () =>
    runExport(context =>
      printPdf(
        renderVisitDocument({
          companyName: company.name,
          customer,
          visit,
          now: new Date(),
        }),
        createBaseName('Service-report', [visit.customerName], {
          from: day,
          to: day,
        }),
        context
      )
    );

  return { exportState, shareReport };
}
