import { useNavigation } from '@react-navigation/native';

import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { isUnplaced, lacksHardwareId } from '@/utils/traps/trapSetup';

import { useCustomerTraps } from './useTraps';

/** A customer's traps without a position or a hardware ID, and the screens that go through them. */
export function useTrapSetup(customerId: string) {
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  const traps = useCustomerTraps(customerId);
  const unplacedTraps = traps.filter(isUnplaced);
  const manualTraps = traps.filter(lacksHardwareId);

  function placeTraps(): void {
    const [trap] = unplacedTraps;
    if (trap && requireConnection('Placing a trap'))
      navigation.navigate('AdjustPosition', {
        trapId: trap.id,
        isSequence: true,
      });
  }

  function enterHardwareIds(): void {
    const [trap] = manualTraps;
    if (trap && requireConnection('Entering a hardware ID'))
      navigation.navigate('HardwareIdForm', { trapId: trap.id });
  }

  return { unplacedTraps, manualTraps, placeTraps, enterHardwareIds };
}
