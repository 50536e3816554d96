import DateTimePicker from '@react-native-community/datetimepicker';
import { memo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/modals';
import { Button } from '@/components/ui';
import { usePalette, useThemeScheme } from '@/contexts/ThemeContext';

/** A picker is open while it is mounted. It ends with `onConfirm` or `onCancel`. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

function IosDatePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const palette = usePalette();
  const colorScheme = useThemeScheme();
  const [value, setValue] = useState(initialValue);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        maximumDate={maximumDate}
        onValueChange={(_, date) => setValue(date)}
        accentColor={palette.primary}
        themeVariant={colorScheme}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

// Android has no `datetime` mode, so its time dialog follows its date dialog.
function AndroidDatePicker(props: DatePickerProps) {
  // The library reopens its dialog whenever a callback prop changes, which would
  // reset the user's selection on any render of the parent.
  const [initialProps] = useState(props);
  return <AndroidDialogs {...initialProps} />;
}

const AndroidDialogs = memo(function AndroidDialogs({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [pickedDay, setPickedDay] = useState<Date | null>(null);

  if (pickedDay) {
    return (
      <DateTimePicker
        key="time"
        mode="time"
        is24Hour
        value={pickedDay}
        onValueChange={(_, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <DateTimePicker
      key="date"
      mode="date"
      value={initialValue}
      maximumDate={maximumDate}
      onValueChange={(_, date) =>
        mode === 'date' ? onConfirm(date) : setPickedDay(date)
      }
      onDismiss={onCancel}
    />
  );
});

export const NativeDatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
