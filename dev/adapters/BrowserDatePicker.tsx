import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { DatePickerProps } from '@/adapters/datePicker';
import { BottomSheet } from '@/components/modals';
import { Button } from '@/components/ui';
import { useThemeScheme } from '@/contexts/ThemeContext';
import { radii, spacing, textVariants } from '@/theme';

export function BrowserDatePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const colorScheme = useThemeScheme();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  const [text, setText] = useState(format(initialValue, pattern));

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          disabled={text === ''}
          onPress={() => onConfirm(parseISO(text))}
        />
      }
    >
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={event => setText(event.target.value)}
        style={{
          ...textVariants.input,
          colorScheme,
          padding: spacing.md,
          borderWidth: 1,
          borderRadius: radii.control,
        }}
      />
    </BottomSheet>
  );
}
