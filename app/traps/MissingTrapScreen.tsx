import { MissingRecordScreen } from '@/components/layout';
import { useTrapLookup } from '@/hooks/data/useRecordLookup';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';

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
