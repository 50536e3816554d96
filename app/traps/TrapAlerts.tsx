import { useState } from 'react';

import { alertAppearance } from '@/components/alerts/alertAppearance';
import { Button, ListGroup, ListRow, useIsLargeText } from '@/components/ui';
import { useConfirmAlerts } from '@/hooks/alerts/useConfirmAlerts';
import { useNotifications } from '@/hooks/alerts/useNotifications';
import { formatCount, joinParts } from '@/utils/formatText';
import { formatRecentTime } from '@/utils/formatTime';

interface TrapAlertsProps {
  trapId: string;
  now: Date;
}

const COLLAPSED_ALERT_COUNT = 2;

/** The trap's open alerts, newest first, each with its Confirm button. */
export function TrapAlerts({ trapId, now }: TrapAlertsProps) {
  const { notifications } = useNotifications();
  const confirmAlerts = useConfirmAlerts();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  const alerts = notifications.filter(alert => alert.trapId === trapId);
  if (alerts.length === 0) return null;

  const visibleAlerts = isExpanded
    ? alerts
    : alerts.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = alerts.length - visibleAlerts.length;

  return (
    <ListGroup>
      {visibleAlerts.map(alert => {
        const { label, icon, tone } = alertAppearance[alert.kind];
        const timeText = formatRecentTime(alert.occurredAt, now);
        const confirmButton = (
          <Button
            variant="secondary"
            label="Confirm"
            accessibilityLabel={`Confirm alert, ${label}, ${timeText}`}
            onPress={() => confirmAlerts([alert])}
          />
        );
        return (
          <ListRow
            key={alert.id}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={joinParts([
              timeText,
              alert.signalRestoredAt && 'Signal is back',
            ])}
            trailing={!isLargeText && confirmButton}
          >
            {isLargeText && confirmButton}
          </ListRow>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show ${formatCount(hiddenCount, 'older alert')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
