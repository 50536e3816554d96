import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { spacing } from '@/theme';

interface CopyRowProps {
  label: string;
  value: string;
}

/** A value to paste into another system, for a `ListGroup`. */
export function CopyRow({ label, value }: CopyRowProps) {
  const showToast = useToast();

  async function copyValue() {
    await Clipboard.setStringAsync(value);
    showToast({ message: `${label} copied` });
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="textTertiary">
          {label}
        </AppText>
        <AppText selectable variant="code">
          {value}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        accessibilityLabel={`Copy ${label.toLowerCase()}`}
        onPress={copyValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.xs },
});
