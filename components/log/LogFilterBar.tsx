import { ScrollView, StyleSheet } from 'react-native';

import { Button, Chip } from '@/components/ui';
import { spacing } from '@/theme';
import {
  describeFilters,
  type LogFilterName,
  type LogSelection,
} from '@/utils/log/logSelection';

interface LogFilterBarProps {
  selection: LogSelection;
  onOpen: (name: LogFilterName) => void;
  onChange: (selection: LogSelection) => void;
}

/** Active filters come first, so that none of them hides beyond the edge. */
export function LogFilterBar({
  selection,
  onOpen,
  onChange,
}: LogFilterBarProps) {
  const chips = describeFilters(selection);
  const activeChips = chips.filter(chip => chip.valueText);

  return (
    <ScrollView
      // A new key returns the bar to its start.
      key={activeChips.length}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {activeChips.map(({ name, label, valueText = '' }) => (
        <Chip
          key={name}
          isSelected
          label={valueText}
          accessibilityLabel={`Clear ${label.toLowerCase()} filter, ${valueText}`}
          trailingIcon="close"
          onPress={() => onChange({ ...selection, [name]: undefined })}
          style={styles.activeChip}
        />
      ))}
      {chips
        .filter(chip => !chip.valueText)
        .map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            accessibilityLabel={`Filter by ${label.toLowerCase()}`}
            trailingIcon="chevron-down"
            onPress={() => onOpen(name)}
          />
        ))}
      {activeChips.length > 1 && (
        <Button
          variant="text"
          label="Clear all"
          onPress={() => onChange({})}
          style={styles.clearButton}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  activeChip: { maxWidth: 230 },
  clearButton: { paddingHorizontal: spacing.sm },
});
