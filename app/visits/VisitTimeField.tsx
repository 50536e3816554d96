import { useState } from 'react';

import { SelectField } from '@/components/forms';
import { useAdapters } from '@/contexts/AdaptersContext';
import { formatDateTime } from '@/utils/formatTime';

interface VisitTimeFieldProps {
  at: string;
  now: Date;
  error?: string;
  onChange: (at: Date) => void;
}

export function VisitTimeField({
  at,
  now,
  error,
  onChange,
}: VisitTimeFieldProps) {
  const { DatePicker } = useAdapters();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);

  return (
    <>
      <SelectField
        label="Visit time"
        isLabelHidden
        icon="time-outline"
        valueText={formatDateTime(at, now)}
        actionLabel="Change time"
        error={error}
        onPress={() => setPickerOpenedAt(new Date())}
      />
      {pickerOpenedAt && (
        <DatePicker
          title="Visit time"
          mode="datetime"
          initialValue={new Date(at)}
          maximumDate={pickerOpenedAt}
          onConfirm={value => {
            setPickerOpenedAt(null);
            onChange(value);
          }}
          onCancel={() => setPickerOpenedAt(null)}
        />
      )}
    </>
  );
}
