import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import type {
  ConsumableKind,
  DueStatus,
  ServiceNeed,
  ServiceNeedKind,
} from '@/types/api';

export const consumableAppearance: Record<
  ConsumableKind,
  { label: string; shortLabel: string; icon: IconName }
> = {
  bait: { label: 'Bait', shortLabel: 'Bait', icon: 'nutrition-outline' },
  battery: {
    label: 'Battery',
    shortLabel: 'Battery',
    icon: 'battery-half-outline',
  },
  gas: {
    label: 'Gas canister',
    shortLabel: 'Gas',
    icon: 'speedometer-outline',
  },
};

export const dueStatusAppearance: Record<
  DueStatus,
  { label: string; tone: Tone }
> = {
  ok: { label: 'OK', tone: 'success' },
  due_soon: { label: 'Due soon', tone: 'warning' },
  due: { label: 'Due', tone: 'danger' },
};

export const serviceNeedAppearance: Record<
  ServiceNeedKind,
  { label: string; icon: IconName }
> = {
  emptying: { label: 'Needs emptying', icon: 'paw' },
  detection: { label: 'Not detecting', icon: 'eye-off' },
  no_signal: { label: 'No signal', icon: 'cloud-offline' },
  gas: { label: consumableAppearance.gas.label, icon: 'speedometer' },
  battery: { label: consumableAppearance.battery.label, icon: 'battery-dead' },
  bait: { label: consumableAppearance.bait.label, icon: 'nutrition' },
  inspection: { label: 'Inspection', icon: 'search' },
};

export function getServiceNeedTone({ kind, status }: ServiceNeed): Tone {
  return kind === 'no_signal' ? 'muted' : dueStatusAppearance[status].tone;
}
