import type { Trap } from '@/types/api';

/** The device has never reported, and its signal timeout has not passed yet. */
export function isAwaitingSignal({ monitoring, signalLostAt }: Trap): boolean {
  return monitoring === 'waiting' && signalLostAt === null;
}
