import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '@/components/forms';
import { BottomSheet } from '@/components/modals';
import { Button, Chip, ChipRow, SectionLabel } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { spacing } from '@/theme';
import {
  describePeriod,
  formatDay,
  getLocalDay,
  resolvePeriod,
  setRangeEnd,
  type DayRange,
  type Period,
  type PeriodPreset,
} from '@/utils/period';

interface PeriodSheetProps {
  title: string;
  presets: readonly PeriodPreset[];
  selectedPeriod?: Period;
  now: Date;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

const RANGE_ENDS = ['from', 'to'] as const;
const endLabels = { from: 'First day', to: 'Last day' };

export function PeriodSheet({
  title,
  presets,
  selectedPeriod,
  now,
  onSelect,
  onClose,
}: PeriodSheetProps) {
  const { DatePicker } = useAdapters();
  const [range, setRange] = useState(() =>
    resolvePeriod(selectedPeriod ?? 'last30Days', now)
  );
  const [editedEnd, setEditedEnd] = useState<keyof DayRange | null>(null);

  function selectPeriod(period: Period) {
    onClose();
    onSelect(period);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button label="Use these days" onPress={() => selectPeriod(range)} />
      }
    >
      <ChipRow>
        {presets.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={describePeriod(preset)}
            isSelected={preset === selectedPeriod}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </ChipRow>
      <SectionLabel title="Or choose the days" />
      <View style={styles.ends}>
        {RANGE_ENDS.map(end => (
          <View key={end} style={styles.end}>
            <SelectField
              label={endLabels[end]}
              valueText={formatDay(range[end])}
              onPress={() => setEditedEnd(end)}
            />
          </View>
        ))}
      </View>
      {editedEnd && (
        <DatePicker
          title={endLabels[editedEnd]}
          mode="date"
          initialValue={parseISO(range[editedEnd])}
          maximumDate={now}
          onConfirm={date => {
            setEditedEnd(null);
            setRange(setRangeEnd(range, editedEnd, getLocalDay(date)));
          }}
          onCancel={() => setEditedEnd(null)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  end: { flexGrow: 1, flexBasis: 150 },
});
