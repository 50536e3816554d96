import { useMemo } from 'react';

import { OptionSheet } from '@/components/modals';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { useTraps } from '@/hooks/traps/useTraps';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';

interface AssignDeviceSheetProps {
  hardwareId: string;
  onSelect: (trap: Trap) => void;
  onClose: () => void;
}

export function AssignDeviceSheet({
  hardwareId,
  onSelect,
  onClose,
}: AssignDeviceSheetProps) {
  const { traps, trapsById } = useTraps();
  const { customersById } = useCustomers();

  // A trap that waits for its first signal most likely has this ID mistyped.
  const options = useMemo(
    () =>
      (['waiting', 'manual', 'reporting'] as const)
        .flatMap(monitoring =>
          traps.filter(trap => trap.monitoring === monitoring)
        )
        .map(trap => ({
          value: trap.id,
          label: trap.label,
          description: joinParts([
            customersById.get(trap.customerId)?.name,
            trap.hardwareId ?? 'No hardware ID',
            trap.monitoring === 'waiting' && 'Waiting for first signal',
          ]),
        })),
    [traps, customersById]
  );

  return (
    <OptionSheet
      title={`Assign ${hardwareId} to`}
      options={options}
      onSelect={trapId => {
        const trap = trapsById.get(trapId);
        if (trap) onSelect(trap);
      }}
      onClose={onClose}
    />
  );
}
