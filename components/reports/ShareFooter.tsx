import { Footer } from '@/components/layout';
import { Button } from '@/components/ui';
import type { ExportState } from '@/hooks/reports/useExport';

import { ExportErrorNotice, ExportProgressRow } from './ExportStatus';

interface ShareFooterProps {
  label: string;
  exportState: ExportState;
  disabled?: boolean;
  onShare: () => void;
}

/** A screen's button for sharing a PDF, which gives way to the export's progress. */
export function ShareFooter({
  label,
  exportState: { progress, error, cancelExport },
  disabled,
  onShare,
}: ShareFooterProps) {
  return (
    <Footer>
      {error ? <ExportErrorNotice error={error} /> : null}
      {progress ? (
        <ExportProgressRow progress={progress} onCancel={cancelExport} />
      ) : (
        <Button
          label={label}
          icon="share-outline"
          disabled={disabled}
          onPress={onShare}
        />
      )}
    </Footer>
  );
}
