import { trapStateAppearance } from '@/components/traps/trapStateAppearance';
import type { NotificationKind } from '@/types/api';

export const alertAppearance = {
  activation: { ...trapStateAppearance.activated, label: 'Activation' },
  signal_lost: { ...trapStateAppearance.no_signal, label: 'Signal lost' },
} satisfies Record<NotificationKind, unknown>;
