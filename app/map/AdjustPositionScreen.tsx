import { useNavigation } from '@react-navigation/native';

import { MissingTrapScreen } from '@/app/traps/MissingTrapScreen';
import { useTrapPosition } from '@/hooks/map/useTrapPosition';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { useTrap } from '@/hooks/traps/useTraps';
import { useTrapSequence } from '@/hooks/traps/useTrapSequence';
import type { Trap } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { getPosition } from '@/utils/map/region';
import { isUnplaced } from '@/utils/traps/trapSetup';

import { PositionEditor } from './PositionEditor';

type AdjustPositionScreenProps = RootScreenProps<'AdjustPosition'>;

interface TrapPositionEditorProps {
  trap: Trap;
  isSequence: boolean;
}

export function AdjustPositionScreen({ route }: AdjustPositionScreenProps) {
  const { trapId, isSequence = false } = route.params;
  const trap = useTrap(trapId);
  return trap ? (
    <TrapPositionEditor trap={trap} isSequence={isSequence} />
  ) : (
    <MissingTrapScreen trapId={trapId} />
  );
}

function TrapPositionEditor({ trap, isSequence }: TrapPositionEditorProps) {
  const navigation = useNavigation<AdjustPositionScreenProps['navigation']>();
  const closeScreen = useCloseScreen();
  const { savePosition, isSaving } = useTrapPosition(trap);
  const { nextTrap, remainingCount } = useTrapSequence(trap, isUnplaced);

  return (
    <PositionEditor
      subject={{
        trapId: trap.id,
        customerId: trap.customerId,
        siteId: trap.siteId,
        label: trap.label,
        position: getPosition(trap),
      }}
      isSaving={isSaving}
      savePosition={savePosition}
      sequence={
        isSequence
          ? {
              remainingCount,
              // The editor stays mounted, so that the map keeps its camera.
              onNext:
                nextTrap &&
                (() => navigation.setParams({ trapId: nextTrap.id })),
            }
          : undefined
      }
      onDone={closeScreen}
    />
  );
}
