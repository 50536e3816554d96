import { ButtonRow } from '@/components/ui';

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
    <ButtonRow
      buttons={[
        {
          variant: 'secondary',
          label: areAllSelected ? 'Clear all' : 'Select all',
          onPress: () => onSetAll(!areAllSelected),
        },
        {
          variant: 'secondary',
          label: 'Select due',
          disabled: !hasDueTraps,
          onPress: onSelectDue,
        },
      ]}
    />
  );
}
