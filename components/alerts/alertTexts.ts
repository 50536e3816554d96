import type { Notification, Trap } from '@/types/api';
import { formatCount, formatNumber, joinParts } from '@/utils/formatText';

/** "3 activations · 1 signal lost". */
export function describeAlertCounts(
  notifications: readonly Notification[]
): string {
  const activationCount = notifications.filter(
    ({ kind }) => kind === 'activation'
  ).length;
  const signalLossCount = notifications.length - activationCount;
  return joinParts([
    activationCount > 0 && formatCount(activationCount, 'activation'),
    signalLossCount > 0 &&
      formatCount(signalLossCount, 'signal lost', 'signals lost'),
  ]);
}

/** A confirmed signal alert leaves its trap silent, so an empty list does not mean that all report. */
export function describeReportingTraps(
  traps: readonly Pick<Trap, 'monitoring' | 'signalLostAt'>[]
): string {
  if (traps.length === 0) return 'No traps yet';
  const connectedTraps = traps.filter(trap => trap.monitoring !== 'manual');
  if (connectedTraps.length === 0)
    return `${formatCount(traps.length, 'trap')}, checked by hand`;

  const reportingCount = connectedTraps.filter(
    trap => trap.monitoring === 'reporting' && !trap.signalLostAt
  ).length;
  const noun = connectedTraps.length < traps.length ? 'connected trap' : 'trap';
  const total = formatCount(connectedTraps.length, noun);
  if (reportingCount < connectedTraps.length) {
    return `${formatNumber(reportingCount)} of ${total} reporting`;
  }
  return reportingCount === 1
    ? `${total} is reporting`
    : `All ${total} are reporting`;
}

/** "6 traps at 2 customers need a visit". */
export function describeServiceDue(
  trapCount: number,
  customerCount: number
): string {
  if (trapCount === 0) return 'No trap needs a visit';
  const verb = trapCount === 1 ? 'needs' : 'need';
  return `${formatCount(trapCount, 'trap')} at ${formatCount(customerCount, 'customer')} ${verb} a visit`;
}

export function describeNewAlert({
  kind,
  trapLabel,
  customerName,
}: Notification): string {
  const event = kind === 'activation' ? 'was activated' : 'lost signal';
  return `${trapLabel} at ${customerName} ${event}`;
}
