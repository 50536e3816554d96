import { StyleSheet, View } from 'react-native';

import {
  Footer,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/components/layout';
import { LocationHint } from '@/components/map/LocationHint';
import { MapOverlay } from '@/components/map/MapOverlay';
import { MapUnavailable } from '@/components/map/MapUnavailable';
import { PositionSummary } from '@/components/map/PositionSummary';
import { SelectedMarker, TrapMarkers } from '@/components/map/TrapMarkers';
import { SequenceButtons } from '@/components/traps/SequenceButtons';
import { Button, CompactTextScope, Notice } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import {
  usePositionEditor,
  type PositionSubject,
} from '@/hooks/map/usePositionEditor';
import { spacing } from '@/theme';
import type { Position } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';

interface PositionEditorProps {
  subject: PositionSubject;
  isSaving?: boolean;
  /** Resolves to whether the position was accepted. */
  savePosition?: (position: Position) => Promise<boolean>;
  /** With `onNext`, a save leads to the next trap in place of `onDone`. */
  sequence?: { remainingCount: number; onNext?: () => void };
  onDone: (position: Position) => void;
}

const OTHER_TRAP_OPACITY = 0.7;

export function PositionEditor({
  subject,
  isSaving = false,
  savePosition,
  sequence,
  onDone,
}: PositionEditorProps) {
  const { map } = useAdapters();
  const customer = useCustomer(subject.customerId);
  const { mapRef, choice, location, ...editor } = usePositionEditor(subject);
  const allowLeaving = useDiscardGuard(choice !== null);

  async function confirmPosition(position: Position) {
    if (savePosition && !(await savePosition(position))) return;
    if (sequence?.onNext) {
      sequence.onNext();
      return;
    }
    allowLeaving();
    onDone(position);
  }

  return (
    <Screen
      header={
        sequence ? (
          <StackHeader
            title={`Place ${subject.label}`}
            subtitle={joinParts([
              `${formatNumber(sequence.remainingCount)} to go`,
              customer?.name,
            ])}
          />
        ) : (
          <StackHeader
            title={subject.position ? 'Adjust position' : 'Place trap'}
            subtitle={joinParts([subject.label, customer?.name])}
          />
        )
      }
      footer={
        <Footer>
          <PositionSummary
            position={choice?.position ?? subject.position}
            accuracyMeters={choice?.accuracyMeters ?? null}
          />
          <SequenceButtons
            onSkip={sequence?.onNext}
            hasUnsavedInput={choice !== null}
            isSaving={isSaving}
          >
            <Button
              label="Confirm position"
              icon="checkmark"
              disabled={choice === null}
              isLoading={isSaving}
              onPress={() => choice && void confirmPosition(choice.position)}
            />
          </SequenceButtons>
        </Footer>
      }
    >
      {map.isAvailable() ? (
        <>
          <map.View
            ref={mapRef}
            initialRegion={editor.initialRegion}
            showsUserLocation={location.hasPermission}
            onRegionChange={editor.onRegionChange}
            onPress={editor.pressMap}
          >
            <TrapMarkers
              clusters={editor.clusters}
              trapsById={editor.trapsById}
              opacity={OTHER_TRAP_OPACITY}
            />
            <SelectedMarker
              label={subject.label}
              state="unplaced"
              position={editor.pinPosition}
              onDragEnd={editor.movePin}
            />
          </map.View>
          {(choice === null || editor.isZoomedOut) && (
            <View pointerEvents="none" style={styles.hint}>
              <CompactTextScope>
                <Notice
                  tone="info"
                  icon="hand-left-outline"
                  message={
                    editor.isZoomedOut
                      ? 'Use your location, or tap the map to zoom in until you see the building.'
                      : 'Tap the map where the trap stands, or hold the pin and drag it.'
                  }
                />
              </CompactTextScope>
            </View>
          )}
        </>
      ) : (
        <ScrollContent>
          <MapUnavailable />
        </ScrollContent>
      )}
      <MapOverlay>
        {location.failure ? (
          <LocationHint
            failure={location.failure}
            onRetry={location.requestLocation}
            onDismiss={location.dismissFailure}
          />
        ) : (
          <Button
            label="Use my location"
            icon="locate"
            variant="outline"
            isLoading={location.isLocating}
            onPress={location.requestLocation}
            style={styles.locateButton}
          />
        )}
      </MapOverlay>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.lg },
  locateButton: { alignSelf: 'flex-end' },
});
