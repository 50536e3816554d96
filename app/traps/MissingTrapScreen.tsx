import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useOpenLog } from '@/hooks/useOpenLog';
import { useTrapLookup } from '@/hooks/useRecordLookup';

export function MissingTrapScreen({ trapId }: { trapId: string }) {
  const lookup = useTrapLookup(trapId);
  const openLog = useOpenLog({ trapId });
  return (
    <MissingRecordScreen title="Trap" lookup={lookup} onOpenLog={openLog} />
  );
}
