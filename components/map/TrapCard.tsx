import { StyleSheet, View } from 'react-native';

import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import { AppText, Badge, Button, IconTile } from '@/components/ui';
import { spacing } from '@/theme';
import type { Trap } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';
import { describeLastEvent } from '@/utils/map/describeLastEvent';

import { MapPanel } from './MapPanel';

interface TrapCardProps {
  trap: Trap;
  customerName: string | undefined;
  now: Date;
  onOpen: () => void;
}

export function TrapCard({ trap, customerName, now, onOpen }: TrapCardProps) {
  const { label, tone, icon } = trapStateAppearance[trap.state];
  return (
    <MapPanel>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.expanded}>
          <View style={styles.titleLine}>
            <AppText
              role="heading"
              variant="rowTitle"
              numberOfLines={1}
              style={styles.expanded}
            >
              {trap.label}
            </AppText>
            <Badge label={label} tone={tone} />
          </View>
          <AppText variant="detail" color="textTertiary" numberOfLines={2}>
            {joinParts([customerName, trap.locationNote])}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <View accessible>
          <AppText variant="label" color="textTertiary">
            Counter
          </AppText>
          <AppText variant="panelTitle">{formatNumber(trap.counter)}</AppText>
        </View>
        <View accessible style={styles.lastEvent}>
          <AppText variant="label" color="textTertiary">
            Last event
          </AppText>
          <AppText variant="bodyStrong">{describeLastEvent(trap, now)}</AppText>
        </View>
        <Button
          label="Details"
          accessibilityLabel={`Details of ${trap.label}`}
          onPress={onOpen}
          style={styles.button}
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  expanded: { flex: 1 },
  lastEvent: { flexGrow: 100, flexBasis: 120, gap: 1, marginLeft: spacing.xs },
  button: { flexGrow: 1 },
});
