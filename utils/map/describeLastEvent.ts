import type { Trap } from '@/types/api';
import { formatTimeAgo } from '@/utils/formatTime';

/** An activation that still needs attention outranks the heartbeats after it. */
export function describeLastEvent(trap: Trap, now: Date): string {
  const { lastActivationAt, lastHeartbeatAt } = trap;
  const isActivationLatest =
    lastActivationAt !== null &&
    (lastHeartbeatAt === null ||
      Date.parse(lastActivationAt) >= Date.parse(lastHeartbeatAt));

  if (lastActivationAt && (isActivationLatest || trap.state === 'activated')) {
    return `Activation, ${formatTimeAgo(lastActivationAt, now)}`;
  }
  if (lastHeartbeatAt)
    return `Heartbeat, ${formatTimeAgo(lastHeartbeatAt, now)}`;
  if (trap.lastSeenAt) return `Report, ${formatTimeAgo(trap.lastSeenAt, now)}`;
  if (trap.lastVisitAt) return `Visit, ${formatTimeAgo(trap.lastVisitAt, now)}`;
  return trap.monitoring === 'waiting'
    ? 'Waiting for first signal'
    : 'None yet';
}
