import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useTrapLookup } from '@/hooks/useRecordLookup';

export function MissingTrapScreen({ trapId }: { trapId: string }) {
  const lookup = useTrapLookup(trapId);
  const openTab = useOpenTab();
  return (
    <MissingRecordScreen
      title="Trap"
      lookup={lookup}
      onOpenLog={() => openTab({ screen: 'Log', params: { trapId } })}
    />
  );
}
