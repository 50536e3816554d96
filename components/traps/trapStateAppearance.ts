import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import type { TrapState } from '@/types/api';

interface TrapStateAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const trapStateAppearance: Record<TrapState, TrapStateAppearance> = {
  ok: { label: 'OK', tone: 'success', icon: 'checkmark' },
  activated: { label: 'Activated', tone: 'danger', icon: 'flash' },
  no_signal: { label: 'No signal', tone: 'muted', icon: 'cloud-offline' },
  unplaced: { label: 'Not placed', tone: 'info', icon: 'location' },
};
