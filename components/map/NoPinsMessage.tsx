import { Button } from '@/components/ui';

import { MapMessage } from './MapMessage';

interface NoPinsMessageProps {
  unplacedCount: number;
  onPlaceTraps: () => void;
  onOpenCustomers: () => void;
}

export function NoPinsMessage({
  unplacedCount,
  onPlaceTraps,
  onOpenCustomers,
}: NoPinsMessageProps) {
  if (unplacedCount > 0) {
    return (
      <MapMessage
        icon="location"
        tone="info"
        title="No traps on the map yet"
        message="Give each trap its position, and its pin shows up here."
      >
        <Button label="Place traps" onPress={onPlaceTraps} />
      </MapMessage>
    );
  }
  return (
    <MapMessage
      icon="map-outline"
      title="No traps yet"
      message="Add a trap to a customer and place it, and its pin shows up here."
    >
      <Button label="Go to customers" onPress={onOpenCustomers} />
    </MapMessage>
  );
}
