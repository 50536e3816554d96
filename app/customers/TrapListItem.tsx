import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { TrapRow } from '@/components/traps/TrapRow';
import { GroupedItem } from '@/components/ui';
import type { Trap } from '@/types/api';
import type { TrapItem } from '@/utils/traps/trapItems';

interface TrapListItemProps {
  item: TrapItem;
  hasPendingVisit: boolean;
}

export function TrapListItem({ item, hasPendingVisit }: TrapListItemProps) {
  const navigation = useNavigation();
  const openTrap = useCallback(
    (trap: Trap) => navigation.navigate('TrapDetail', { trapId: trap.id }),
    [navigation]
  );
  return (
    <GroupedItem isFirst={item.isFirst} isLast={item.isLast}>
      <TrapRow
        trap={item.trap}
        subtitle={item.describeTrap(item.trap)}
        hasPendingVisit={hasPendingVisit}
        onPress={openTrap}
      />
    </GroupedItem>
  );
}
