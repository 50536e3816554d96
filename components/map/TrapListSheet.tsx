import { FlashList } from '@shopify/flash-list';

import { ListCell } from '@/components/layout';
import { BottomSheet } from '@/components/modals';
import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import { AppText, GroupedItem, ListGroup, ListRow } from '@/components/ui';
import type { Customer, Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { PinBadge } from './PinBadge';

interface TrapListSheetProps {
  title: string;
  subtitle: string;
  traps: readonly Trap[];
  customersById: ReadonlyMap<string, Customer>;
  actionLabel: string;
  onSelect: (trap: Trap) => void;
  onClose: () => void;
}

const MAX_ROWS_WITHOUT_VIRTUALIZATION = 8;

export function TrapListSheet({
  title,
  subtitle,
  traps,
  customersById,
  actionLabel,
  onSelect,
  onClose,
}: TrapListSheetProps) {
  const hasList = traps.length > MAX_ROWS_WITHOUT_VIRTUALIZATION;

  const renderTrap = (trap: Trap) => {
    const description = joinParts([
      customersById.get(trap.customerId)?.name,
      trap.locationNote,
    ]);
    return (
      <ListRow
        key={trap.id}
        accessibilityLabel={joinParts(
          [
            `${actionLabel} ${trap.label}`,
            trapStateAppearance[trap.state].label,
            description,
          ],
          ', '
        )}
        leading={<PinBadge state={trap.state} />}
        title={trap.label}
        subtitle={description}
        trailing={
          <AppText variant="bodyStrong" color="brand">
            {actionLabel}
          </AppText>
        }
        onPress={() => {
          onClose();
          onSelect(trap);
        }}
      />
    );
  };

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      hasList={hasList}
      onClose={onClose}
    >
      {hasList ? (
        <FlashList
          CellRendererComponent={ListCell}
          data={traps}
          renderItem={({ item, index }) => (
            <GroupedItem
              isFirst={index === 0}
              isLast={index === traps.length - 1}
            >
              {renderTrap(item)}
            </GroupedItem>
          )}
        />
      ) : (
        <ListGroup>{traps.map(renderTrap)}</ListGroup>
      )}
    </BottomSheet>
  );
}
