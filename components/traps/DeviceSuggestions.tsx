import { useMemo } from 'react';

import { Icon, ListGroup, ListRow, SectionLabel } from '@/components/ui';
import type { QuarantinedDevice } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';
import { formatTimeAgo } from '@/utils/formatTime';
import { createSearchIndex } from '@/utils/search';

interface DeviceSuggestionsProps {
  devices: readonly QuarantinedDevice[];
  /** What the hardware ID field holds. */
  query: string;
  now: Date;
  onSelect: (hardwareId: string) => void;
}

const MAX_SUGGESTION_COUNT = 3;

export function DeviceSuggestions({
  devices,
  query,
  now,
  onSelect,
}: DeviceSuggestionsProps) {
  const searchDevices = useMemo(
    () => createSearchIndex(devices, device => [device.hardwareId]),
    [devices]
  );
  const suggestions = searchDevices(query)
    .filter(device => device.hardwareId !== query)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionLabel title="Unknown devices" />
      <ListGroup>
        {suggestions.map(({ hardwareId, lastSeenAt, eventCount }) => (
          <ListRow
            key={hardwareId}
            accessibilityLabel={`Use ${hardwareId}`}
            title={hardwareId}
            subtitle={joinParts([
              `Seen ${formatTimeAgo(lastSeenAt, now)}`,
              formatCount(eventCount, 'event'),
            ])}
            trailing={
              <Icon name="add-circle-outline" size={24} color="brand" />
            }
            onPress={() => onSelect(hardwareId)}
          />
        ))}
      </ListGroup>
    </>
  );
}
