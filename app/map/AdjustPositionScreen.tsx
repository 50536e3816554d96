import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useTrapPosition } from '@/hooks/useTrapPosition';
import { useTrap } from '@/hooks/useTraps';
import type { RootScreenProps } from '@/types/navigation';
import { getPosition } from '@/utils/map/region';

import { PositionEditor } from './PositionEditor';

export function AdjustPositionScreen({
  navigation,
  route,
}: RootScreenProps<'AdjustPosition'>) {
  const { trapId } = route.params;
  const trap = useTrap(trapId);
  const { savePosition, isSaving } = useTrapPosition(trapId);

  if (!trap) {
    return (
      <Screen header={<StackHeader title="Adjust position" />}>
        <ScrollContent>
          <EmptyState
            icon="trash-outline"
            tone="muted"
            title="This trap was deleted"
            message="Its history stays in the log."
          />
        </ScrollContent>
      </Screen>
    );
  }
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
      onDone={() => navigation.goBack()}
    />
  );
}
