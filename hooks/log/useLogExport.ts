import type { ExportFormat } from '@/adapters/sharing';
import { renderLogDocument } from '@/components/print/logDocument';
import { useSession } from '@/hooks/auth/useSession';
import { useExport } from '@/hooks/reports/useExport';
import type { ExportContext } from '@/services/export/exportContext';
import { createBaseName } from '@/services/export/fileName';
import {
  downloadLogCsv,
  fetchPdfEntries,
  PdfRowLimitError,
} from '@/services/export/logExport';
import { printPdf } from '@/services/export/printPdf';
import { getDeviceTimeZone } from '@/utils/formatTime';
import { createLogFilter, type LogSelection } from '@/utils/log/logSelection';
import { resolvePeriod } from '@/utils/period';

export function useLogExport(selection: LogSelection) {
  const { company } = useSession();
  const { runExport, ...state } = useExport();

  async function createFile(format: ExportFormat, context: ExportContext) {
    const now = new Date();
    const { customer, site, trap, period = 'today' } = selection;
    const filter = createLogFilter(selection, now, getDeviceTimeZone());
    const baseName = createBaseName(
      'Log',
      [customer?.label, site?.label, trap?.label],
      resolvePeriod(period, now)
    );
    if (format === 'csv') return downloadLogCsv(filter, baseName, context);

    const entries = await fetchPdfEntries(filter, context);
    const document = renderLogDocument({
      companyName: company.name,
      selection,
      entries,
      now,
    });
    return printPdf(document, baseName, context);
  }

  return {
    ...state,
    isOverPdfLimit: state.error instanceof PdfRowLimitError,
    exportLog: (format: ExportFormat) =>
      runExport(context => createFile(format, context)),
  };
}
