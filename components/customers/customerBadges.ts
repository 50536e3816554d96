import { isAwaitingSignal } from '@/components/traps/isAwaitingSignal';
import type { BadgeProps } from '@/components/ui';
import type { Tone } from '@/theme';
import type { Trap } from '@/types/api';
import { formatNumber } from '@/utils/formatText';
import { isUnplaced } from '@/utils/traps/trapSetup';

interface TrapCondition {
  text: string;
  tone: Tone;
  isMet: (trap: Trap) => boolean;
}

/** Most urgent first. One trap can meet several. */
const TRAP_CONDITIONS: TrapCondition[] = [
  {
    text: 'activated',
    tone: 'danger',
    isMet: trap => trap.state === 'activated',
  },
  {
    text: 'no signal',
    tone: 'muted',
    isMet: trap => trap.signalLostAt !== null,
  },
  {
    text: 'service due',
    tone: 'warning',
    isMet: trap => trap.serviceNeeds.some(need => need.kind !== 'no_signal'),
  },
  { text: 'not placed', tone: 'info', isMet: isUnplaced },
  {
    text: 'waiting for signal',
    tone: 'muted',
    isMet: isAwaitingSignal,
  },
];

export function getCustomerBadges(traps: readonly Trap[]): BadgeProps[] {
  if (traps.length === 0) return [];
  const badges = TRAP_CONDITIONS.flatMap(({ text, tone, isMet }) => {
    const trapCount = traps.filter(isMet).length;
    return trapCount > 0
      ? { label: `${formatNumber(trapCount)} ${text}`, tone }
      : [];
  });
  return badges.length > 0 ? badges : [{ label: 'All OK', tone: 'success' }];
}
