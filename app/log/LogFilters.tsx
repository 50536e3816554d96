import { useState } from 'react';

import { LogFilterBar } from '@/components/log/LogFilterBar';
import { PeriodSheet } from '@/components/log/PeriodSheet';
import { TypeFilterSheet } from '@/components/log/TypeFilterSheet';
import {
  selectRecord,
  type LogFilterName,
  type LogSelection,
} from '@/utils/log/logSelection';
import type { PeriodPreset } from '@/utils/period';

import { RecordFilterSheet } from './RecordFilterSheet';

interface LogFiltersProps {
  selection: LogSelection;
  now: Date;
  onChange: (selection: LogSelection) => void;
}

const PRESETS: PeriodPreset[] = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last12Months',
];

export function LogFilters({ selection, now, onChange }: LogFiltersProps) {
  const [openName, setOpenName] = useState<LogFilterName | null>(null);
  const closeSheet = () => setOpenName(null);

  function renderSheet(name: LogFilterName) {
    switch (name) {
      case 'types':
        return (
          <TypeFilterSheet
            onSelect={types => onChange({ ...selection, types })}
            onClose={closeSheet}
          />
        );
      case 'period':
        return (
          <PeriodSheet
            title="Filter by date"
            presets={PRESETS}
            now={now}
            onSelect={period => onChange({ ...selection, period })}
            onClose={closeSheet}
          />
        );
      default:
        return (
          <RecordFilterSheet
            name={name}
            selection={selection}
            onSelect={choice => onChange(selectRecord(selection, name, choice))}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <>
      <LogFilterBar
        selection={selection}
        onOpen={setOpenName}
        onChange={onChange}
      />
      {openName && renderSheet(openName)}
    </>
  );
}
