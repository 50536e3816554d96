import type { ExportFormat } from '@/adapters/sharing';
import { BottomSheet } from '@/components/modals';
import {
  ExportErrorNotice,
  ExportProgressRow,
} from '@/components/reports/ExportStatus';
import { Button, Card, ListGroup, ListRow, Notice } from '@/components/ui';
import { MAX_PDF_ROW_COUNT } from '@/config/limits';
import { useLogExport } from '@/hooks/log/useLogExport';
import { formatNumber, joinParts } from '@/utils/formatText';
import { describeFilters, type LogSelection } from '@/utils/log/logSelection';

interface LogExportSheetProps {
  selection: LogSelection;
  onClose: () => void;
}

const rowLimitText = formatNumber(MAX_PDF_ROW_COUNT);

export function LogExportSheet({ selection, onClose }: LogExportSheetProps) {
  const { progress, error, isOverPdfLimit, exportLog, cancelExport } =
    useLogExport(selection);
  const filterText = joinParts(
    describeFilters(selection).map(filter => filter.valueText)
  );

  // iOS presents the share sheet from this sheet, which must stay open until it closes.
  async function shareLog(format: ExportFormat) {
    if (await exportLog(format)) onClose();
  }

  function renderContent() {
    if (progress) {
      return (
        <Card>
          <ExportProgressRow progress={progress} onCancel={cancelExport} />
        </Card>
      );
    }
    if (isOverPdfLimit) {
      return (
        <>
          <Notice
            title="Too many entries for a PDF"
            message={`A PDF holds up to ${rowLimitText} entries, and there are more. Export them all as CSV, or close this and narrow the filters.`}
          />
          <Button
            label="Export CSV instead"
            icon="grid-outline"
            onPress={() => shareLog('csv')}
          />
        </>
      );
    }
    return (
      <>
        {error ? <ExportErrorNotice error={error} /> : null}
        <ListGroup>
          <ListRow
            icon="grid-outline"
            title="CSV"
            subtitle="For spreadsheets, no limit"
            onPress={() => shareLog('csv')}
          />
          <ListRow
            icon="document-text-outline"
            title="PDF"
            subtitle={`For print, up to ${rowLimitText} entries`}
            onPress={() => shareLog('pdf')}
          />
        </ListGroup>
      </>
    );
  }

  return (
    <BottomSheet
      title="Export the log"
      subtitle={filterText || 'All entries'}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
