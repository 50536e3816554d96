import { useState } from 'react';

import { BottomSheet } from '@/components/modals';
import { Button, ListGroup, ListRow, SelectionMark } from '@/components/ui';
import { LOG_TYPES, type LogType } from '@/utils/log/logSelection';

import { appearanceByKind } from './LogEntryRow';

interface TypeFilterSheetProps {
  onSelect: (types: LogType[]) => void;
  onClose: () => void;
}

export function TypeFilterSheet({ onSelect, onClose }: TypeFilterSheetProps) {
  const [types, setTypes] = useState<LogType[]>([]);

  const toggleType = (toggledType: LogType) =>
    setTypes(current =>
      LOG_TYPES.filter(
        type => current.includes(type) !== (type === toggledType)
      )
    );

  return (
    <BottomSheet
      title="Filter by type"
      subtitle="Choose one or more"
      onClose={onClose}
      footer={
        <Button
          label="Show entries"
          disabled={types.length === 0}
          onPress={() => {
            onClose();
            onSelect(types);
          }}
        />
      }
    >
      <ListGroup>
        {LOG_TYPES.map(type => (
          <ListRow
            key={type.label}
            {...appearanceByKind[type.kinds[0]]}
            role="checkbox"
            title={type.label}
            isChecked={types.includes(type)}
            trailing={<SelectionMark isSelected={types.includes(type)} />}
            onPress={() => toggleType(type)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
