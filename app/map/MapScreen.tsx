import {
  PageHeader,
  PendingContent,
  Screen,
  ScrollContent,
} from '@/components/layout';
import { MapUnavailable } from '@/components/map/MapUnavailable';
import { Button } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useTraps } from '@/hooks/traps/useTraps';
import type { TabScreenProps } from '@/types/navigation';

import { TrapMap } from './TrapMap';

const NO_FOCUS = {};

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const { map } = useAdapters();
  const { status, error, refresh } = useTraps();

  if (map.isAvailable() && status === 'ready') {
    return (
      <TrapMap
        focus={route.params ?? NO_FOCUS}
        onChangeFocus={navigation.replaceParams}
      />
    );
  }
  return (
    <Screen header={<PageHeader title="Map" />}>
      {map.isAvailable() ? (
        <PendingContent subject="the traps" error={error} onRetry={refresh} />
      ) : (
        <ScrollContent>
          <MapUnavailable>
            <Button
              label="See traps by customer"
              onPress={() => navigation.navigate('Customers')}
            />
          </MapUnavailable>
        </ScrollContent>
      )}
    </Screen>
  );
}
