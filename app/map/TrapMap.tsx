import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createAddressOption } from '@/components/customers/addressOption';
import { LocationHint } from '@/components/map/LocationHint';
import { MapFilters } from '@/components/map/MapFilters';
import { MapOverlay } from '@/components/map/MapOverlay';
import { NoPinsMessage } from '@/components/map/NoPinsMessage';
import { TrapCard } from '@/components/map/TrapCard';
import { TrapListSheet } from '@/components/map/TrapListSheet';
import { SelectedMarker, TrapMarkers } from '@/components/map/TrapMarkers';
import { OptionSheet } from '@/components/modals';
import { CompactTextScope, IconButton } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { ScreenBannerContext } from '@/contexts/ScreenBannerContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useCurrentLocation } from '@/hooks/map/useCurrentLocation';
import { useTrapMap, type MapFocus } from '@/hooks/map/useTrapMap';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/utils/formatText';

interface TrapMapProps {
  focus: MapFocus;
  onChangeFocus: (focus: MapFocus) => void;
}

export function TrapMap({ focus, onChangeFocus }: TrapMapProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const banner = useContext(ScreenBannerContext);
  const { map } = useAdapters();
  const now = useNow();
  const requireConnection = useRequireConnection();
  const { customers, customersById } = useCustomers();
  const { mapRef, ...trapMap } = useTrapMap(focus);
  const { selectedTrap, selectedPosition, unplacedTraps, overlappingTraps } =
    trapMap;
  const location = useCurrentLocation(fix =>
    trapMap.showPositions([fix.position])
  );
  const [openSheet, setOpenSheet] = useState<'customers' | 'unplaced' | null>(
    null
  );

  function renderPanel() {
    if (location.failure) {
      return (
        <LocationHint
          failure={location.failure}
          onRetry={location.requestLocation}
          onDismiss={location.dismissFailure}
        />
      );
    }
    if (selectedTrap) {
      return (
        <TrapCard
          trap={selectedTrap}
          customerName={customersById.get(selectedTrap.customerId)?.name}
          now={now}
          onOpen={() =>
            navigation.navigate('TrapDetail', { trapId: selectedTrap.id })
          }
        />
      );
    }
    if (trapMap.hasPlacedTraps) return null;
    return (
      <NoPinsMessage
        unplacedCount={unplacedTraps.length}
        onPlaceTraps={() => setOpenSheet('unplaced')}
        onOpenCustomers={() => openTab({ screen: 'Customers' })}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <map.View
        ref={mapRef}
        initialRegion={trapMap.initialRegion}
        showsUserLocation={location.hasPermission && isFocused}
        onRegionChange={trapMap.onRegionChange}
        onPress={() => trapMap.selectTrap(undefined)}
      >
        <TrapMarkers
          clusters={trapMap.clusters}
          trapsById={trapMap.trapsById}
          selectedTrapId={selectedTrap?.id}
          onPress={trapMap.openCluster}
        />
        {selectedTrap && selectedPosition && (
          <SelectedMarker
            key={selectedTrap.id}
            label={selectedTrap.label}
            state={selectedTrap.state}
            position={selectedPosition}
          />
        )}
      </map.View>

      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <CompactTextScope>
        <MapFilters
          customerName={customersById.get(focus.customerId ?? '')?.name}
          unplacedCount={unplacedTraps.length}
          onPressCustomer={() => setOpenSheet('customers')}
          onPressUnplaced={() => setOpenSheet('unplaced')}
        />
        {banner}
      </CompactTextScope>
      <MapOverlay>
        <IconButton
          variant="floating"
          icon="locate"
          accessibilityLabel="My location"
          isLoading={location.isLocating}
          onPress={location.requestLocation}
          style={styles.locateButton}
        />
        {renderPanel()}
      </MapOverlay>

      {openSheet === 'customers' && (
        <OptionSheet<string | undefined>
          title="Show traps of"
          options={[
            { value: undefined, label: 'All customers' },
            ...customers.map(createAddressOption),
          ]}
          selectedValue={focus.customerId}
          onSelect={customerId => onChangeFocus({ customerId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'unplaced' && (
        <TrapListSheet
          title="Not placed"
          subtitle={`${formatCount(unplacedTraps.length, 'trap')} without a position`}
          traps={unplacedTraps}
          customersById={customersById}
          actionLabel="Place"
          onSelect={trap => {
            if (requireConnection('Placing a trap'))
              navigation.navigate('AdjustPosition', {
                trapId: trap.id,
                isSequence: true,
              });
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {overlappingTraps.length > 0 && (
        <TrapListSheet
          title="Traps at this spot"
          subtitle={formatCount(overlappingTraps.length, 'trap')}
          traps={overlappingTraps}
          customersById={customersById}
          actionLabel="Show"
          onSelect={trap => trapMap.selectTrap(trap.id)}
          onClose={trapMap.closeOverlappingTraps}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.muted },
  // Keeps the status bar readable over bright imagery and missing tiles.
  statusBarScrim: { backgroundColor: palette.backdrop },
  locateButton: { alignSelf: 'flex-end' },
}));
