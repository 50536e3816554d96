import { useNavigation } from '@react-navigation/native';

import { ActionSheet } from '@/components/modals';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useDeleteTrap } from '@/hooks/traps/useDeleteTrap';
import type { Trap } from '@/types/api';
import { isUnplaced } from '@/utils/traps/trapSetup';

interface TrapMenuProps {
  trap: Trap;
  onClose: () => void;
}

export function TrapMenu({ trap, onClose }: TrapMenuProps) {
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  const confirmDeletion = useDeleteTrap(trap);

  function openEditor(
    action: string,
    screen: 'TrapForm' | 'AdjustPosition' | 'CounterReset'
  ) {
    if (requireConnection(action)) {
      navigation.navigate(screen, { trapId: trap.id });
    }
  }

  return (
    <ActionSheet
      title={trap.label}
      onClose={onClose}
      actions={[
        {
          label: 'Edit trap',
          icon: 'create-outline',
          onPress: () => openEditor('Editing a trap', 'TrapForm'),
        },
        {
          label: isUnplaced(trap) ? 'Place on the map' : 'Adjust position',
          icon: 'location-outline',
          onPress: () => openEditor('Placing a trap', 'AdjustPosition'),
        },
        {
          label: 'Reset counter',
          icon: 'refresh',
          onPress: () => openEditor('Resetting a counter', 'CounterReset'),
        },
        {
          label: 'Delete trap',
          icon: 'trash-outline',
          tone: 'danger',
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
