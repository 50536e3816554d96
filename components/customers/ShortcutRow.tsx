import { StyleSheet, View } from 'react-native';

import { Button, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface ShortcutRowProps {
  shortcuts: { label: string; icon?: IconName; onPress: () => void }[];
  variant: 'secondary' | 'outline';
}

/** Buttons that share a line, and wrap at large text sizes. */
export function ShortcutRow({ shortcuts, variant }: ShortcutRowProps) {
  return (
    <View style={styles.row}>
      {shortcuts.map(shortcut => (
        <Button
          key={shortcut.label}
          {...shortcut}
          variant={variant}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
