import type { RootScreenProps } from '@/types/navigation';

import { PositionEditor } from './PositionEditor';

/** Hands a position back to the Trap form, which saves it with the trap. */
export function PickPositionScreen({
  navigation,
  route,
}: RootScreenProps<'PickPosition'>) {
  return (
    <PositionEditor
      subject={route.params}
      onDone={pickedPosition =>
        navigation.popTo('TrapForm', { pickedPosition }, { merge: true })
      }
    />
  );
}
