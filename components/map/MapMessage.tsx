import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

import { MapPanel } from './MapPanel';

interface MapMessageProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty, loading or error state that leaves the map usable. Children are its buttons. */
export function MapMessage({
  icon,
  tone,
  title,
  message,
  children,
}: MapMessageProps) {
  return (
    <MapPanel>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="rowTitle">
            {title}
          </AppText>
          <AppText variant="detail" color="textTertiary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
