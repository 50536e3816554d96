import type { IconName } from '@/components/ui';
import type { TrapTypeIcon } from '@/types/api';

export const trapTypeIcons: Record<TrapTypeIcon, IconName> = {
  snap: 'paw-outline',
  gas: 'speedometer-outline',
  electric: 'flash-outline',
  multi_catch: 'layers-outline',
  cage: 'grid-outline',
  sewer: 'water-outline',
  bait_station: 'nutrition-outline',
  insect: 'bug-outline',
  glue: 'tablet-landscape-outline',
  other: 'cube-outline',
};
