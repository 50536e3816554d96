import { MissingTrapScreen } from '@/app/traps/MissingTrapScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTrapPosition } from '@/hooks/useTrapPosition';
import { useTrap } from '@/hooks/useTraps';
import type { RootScreenProps } from '@/types/navigation';
import { getPosition } from '@/utils/map/region';

import { PositionEditor } from './PositionEditor';

export function AdjustPositionScreen({
  route,
}: RootScreenProps<'AdjustPosition'>) {
  const { trapId } = route.params;
  const closeScreen = useCloseScreen();
  const trap = useTrap(trapId);
  const { savePosition, isSaving } = useTrapPosition(trapId);

  if (!trap) return <MissingTrapScreen trapId={trapId} />;
  return (
    <PositionEditor
      subject={{
        trapId,
        customerId: trap.customerId,
        siteId: trap.siteId,
        label: trap.label,
        position: getPosition(trap),
      }}
      isSaving={isSaving}
      savePosition={savePosition}
      onDone={closeScreen}
    />
  );
}
