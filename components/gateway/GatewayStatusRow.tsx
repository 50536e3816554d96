import { ListRow } from '@/components/ui';
import type { GatewayStatus } from '@/types/api';
import { formatDateTime, formatTimeAgo } from '@/utils/formatTime';

interface GatewayStatusRowProps {
  gateway: GatewayStatus;
  now: Date;
}

export function GatewayStatusRow({
  gateway: { keyCreatedAt, lastEventAt },
  now,
}: GatewayStatusRowProps) {
  if (lastEventAt) {
    return (
      <ListRow
        icon="pulse"
        tone="success"
        title={`Last event ${formatTimeAgo(lastEventAt, now)}`}
        subtitle={formatDateTime(lastEventAt, now)}
      />
    );
  }
  if (keyCreatedAt) {
    return (
      <ListRow
        icon="hourglass-outline"
        tone="warning"
        title="Waiting for the first event"
        subtitle="It shows here as soon as a trap reports."
      />
    );
  }
  return (
    <ListRow
      icon="radio-outline"
      tone="muted"
      title="Not connected yet"
      subtitle="Your traps’ network needs one key and one address."
    />
  );
}
