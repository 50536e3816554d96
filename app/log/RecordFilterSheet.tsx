import { useMemo } from 'react';

import { OptionSheet } from '@/components/modals';
import { EmptyState, SkeletonList } from '@/components/ui';
import { useLogFilterRecords } from '@/hooks/log/useLogFilterRecords';
import { joinParts } from '@/utils/formatText';
import type {
  LogSelection,
  RecordChoice,
  RecordFilterName,
} from '@/utils/log/logSelection';

interface RecordFilterSheetProps {
  name: RecordFilterName;
  selection: LogSelection;
  onSelect: (choice: RecordChoice) => void;
  onClose: () => void;
}

export function RecordFilterSheet({
  name,
  selection,
  onSelect,
  onClose,
}: RecordFilterSheetProps) {
  const { records, isLoading } = useLogFilterRecords(name, selection);
  const options = useMemo(
    () =>
      records.map(({ id, label, customerName, locationNote, isDeleted }) => ({
        value: id,
        label,
        description: joinParts([
          isDeleted && 'Deleted',
          customerName,
          locationNote,
        ]),
      })),
    [records]
  );

  return (
    <OptionSheet
      title={`Filter by ${name}`}
      options={options}
      emptyContent={
        isLoading ? (
          <SkeletonList />
        ) : (
          <EmptyState
            icon="funnel-outline"
            title={`No ${name}s to choose`}
            message={`Add ${name}s in the Customers tab, and they are listed here.`}
          />
        )
      }
      onSelect={id => {
        const choice = records.find(record => record.id === id);
        if (choice) onSelect(choice);
      }}
      onClose={onClose}
    />
  );
}
