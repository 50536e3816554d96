import { Button, Notice } from '@/components/ui';
import { useTrapSetup } from '@/hooks/traps/useTrapSetup';
import { formatCount } from '@/utils/formatText';
import { lacksHardwareId } from '@/utils/traps/trapSetup';

/** Leads from newly added traps to their positions and hardware IDs. */
export function UnplacedTrapsNotice({ customerId }: { customerId: string }) {
  const { unplacedTraps, placeTraps, enterHardwareIds } =
    useTrapSetup(customerId);
  if (unplacedTraps.length === 0) return null;

  return (
    <Notice
      tone="info"
      icon="location-outline"
      message={`${formatCount(unplacedTraps.length, 'trap is', 'traps are')} not on the map yet.`}
    >
      <Button variant="outline" label="Place traps" onPress={placeTraps} />
      {unplacedTraps.some(lacksHardwareId) && (
        <Button
          variant="outline"
          label="Enter hardware IDs"
          onPress={enterHardwareIds}
        />
      )}
    </Notice>
  );
}
