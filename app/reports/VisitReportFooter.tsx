import { ShareFooter } from '@/components/reports/ShareFooter';
import { useShareVisitReport } from '@/hooks/reports/useShareVisitReport';
import type { Visit } from '@/types/api';

export function VisitReportFooter({ visit }: { visit: Visit }) {
  const { exportState, shareReport } = useShareVisitReport(visit);
  return (
    <ShareFooter
      label="Share service report"
      exportState={exportState}
      onShare={shareReport}
    />
  );
}
