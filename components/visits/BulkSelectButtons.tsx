import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/theme';

interface BulkSelectButtonsProps {
  areAllSelected: boolean;
  hasDueTraps: boolean;
  onSetAll: (isSelected: boolean) => void;
  onSelectDue: () => void;
}

export function BulkSelectButtons({
  areAllSelected,
  hasDueTraps,
  onSetAll,
  onSelectDue,
}: BulkSelectButtonsProps) {
  return (
    <View style={styles.line}>
      <Button
        variant="secondary"
        label={areAllSelected ? 'Clear all' : 'Select all'}
        onPress={() => onSetAll(!areAllSelected)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label="Select due"
        disabled={!hasDueTraps}
        onPress={onSelectDue}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
