import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectedMarker } from '@/components/map/TrapMarkers';
import { AppText, Card, ListRow, Touchable } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';
import type { Trap } from '@/types/api';
import { formatCoordinates, joinParts } from '@/utils/formatText';
import { fitRegion, getPosition } from '@/utils/map/region';

interface TrapLocationCardProps {
  trap: Trap;
}

const MAP_HEIGHT = 140;
const MAP_WIDTH_METERS = 160;

export function TrapLocationCard({ trap }: TrapLocationCardProps) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { width } = useWindowDimensions();
  const { map } = useAdapters();
  const requireConnection = useRequireConnection();
  const position = getPosition(trap);
  const coordinates = position ? formatCoordinates(position) : 'Not placed yet';

  return (
    <Card isPadded={false} style={styles.card}>
      {position && map.isAvailable() && (
        <Touchable
          accessibilityLabel="Show on the map"
          onPress={() =>
            openTab({
              screen: 'Map',
              params: { trapId: trap.id },
            })
          }
        >
          <View aria-hidden pointerEvents="none" style={styles.map}>
            <map.View
              key={coordinates}
              isStatic
              initialRegion={fitRegion(
                [position],
                { width, height: MAP_HEIGHT },
                MAP_WIDTH_METERS
              )}
            >
              <SelectedMarker
                label={trap.label}
                state={trap.state}
                position={position}
              />
            </map.View>
          </View>
        </Touchable>
      )}
      <ListRow
        accessibilityLabel={joinParts(
          [
            position ? 'Adjust position' : 'Place on the map',
            trap.locationNote,
            coordinates,
          ],
          ', '
        )}
        icon="location"
        tone={position ? 'brand' : 'info'}
        title={trap.locationNote ?? 'Position'}
        titleLineCount={12}
        subtitle={coordinates}
        trailing={
          <AppText variant="bodyStrong" color="brand">
            {position ? 'Adjust' : 'Place'}
          </AppText>
        }
        onPress={() => {
          if (requireConnection('Placing a trap'))
            navigation.navigate('AdjustPosition', { trapId: trap.id });
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
});
