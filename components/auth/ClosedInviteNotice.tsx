import { Notice } from '@/components/ui';
import type { InviteOffer } from '@/types/api';

interface ClosedInviteNoticeProps {
  invite: InviteOffer;
}

/** Explains an invite that is expired or revoked. */
export function ClosedInviteNotice({ invite }: ClosedInviteNoticeProps) {
  const { companyName, invitedByName, status } = invite;
  const outcome = status === 'expired' ? 'has expired' : 'was withdrawn';
  return (
    <Notice
      icon={status === 'expired' ? 'time-outline' : 'close-circle-outline'}
      title={`Your invite to ${companyName} ${outcome}`}
      message={`To join, ask ${invitedByName} for a new one, then sign in with a code again.`}
    />
  );
}
