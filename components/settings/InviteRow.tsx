import { ListRow } from '@/components/ui';
import type { Invite } from '@/types/api';
import { formatDate } from '@/utils/formatTime';

interface InviteRowProps {
  invite: Invite;
  now: Date;
  onPress?: () => void;
}

export function InviteRow({ invite, now, onPress }: InviteRowProps) {
  const isExpired = invite.status === 'expired';
  const expiryDate = formatDate(invite.expiresAt, now);
  return (
    <ListRow
      title={invite.email}
      subtitle={
        isExpired ? `Expired ${expiryDate}` : `Pending · expires ${expiryDate}`
      }
      icon={isExpired ? 'time-outline' : 'mail-outline'}
      tone={isExpired ? 'warning' : 'info'}
      onPress={onPress}
    />
  );
}
