import type { LocalNotification } from '@/adapters/pushSender';
import type { Notification } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';

/** The server summarises remote push above the same count. */
const MAX_SEPARATE_COUNT = 5;

function buildAlertNotification(alert: Notification): LocalNotification {
  const event = alert.kind === 'activation' ? 'activated' : 'lost signal';
  return {
    title: `${alert.trapLabel} ${event}`,
    body: joinParts([alert.customerName, alert.siteName, alert.locationNote]),
    data: { kind: alert.kind, trapId: alert.trapId },
  };
}

export function buildLocalNotifications(
  alerts: Notification[]
): LocalNotification[] {
  if (alerts.length <= MAX_SEPARATE_COUNT) {
    return alerts.map(buildAlertNotification);
  }
  return [
    {
      title: formatCount(alerts.length, 'new alert'),
      body: 'Open Trapward to see the traps.',
      data: { kind: 'summary' },
    },
  ];
}
