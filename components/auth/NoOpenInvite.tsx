import { Button, Notice } from '@/components/ui';
import type { InviteOffer } from '@/types/api';

import { AuthLayout } from './AuthLayout';
import { AuthLink } from './AuthLink';

interface NoOpenInviteProps {
  email: string;
  /** The address's expired and revoked invites. */
  closedInvites: InviteOffer[];
  onBack: () => void;
  onCreateCompany: () => void;
}

export function NoOpenInvite({
  email,
  closedInvites,
  onBack,
  onCreateCompany,
}: NoOpenInviteProps) {
  return (
    <AuthLayout
      title="You cannot join yet"
      description={email}
      onBack={onBack}
      footer={
        <AuthLink
          prompt="Not joining a team?"
          label="Create your own company"
          onPress={onCreateCompany}
        />
      }
    >
      {closedInvites.map(({ id, companyName, invitedByName, status }) => (
        <Notice
          key={id}
          icon={status === 'expired' ? 'time-outline' : 'close-circle-outline'}
          title={`Your invite to ${companyName} ${status === 'expired' ? 'has expired' : 'was withdrawn'}`}
          message={`Ask ${invitedByName} for a new one, then sign in with a code again.`}
        />
      ))}
      {closedInvites.length === 0 && (
        <Notice
          title="No invite for this address"
          message="Use the address that the invite was sent to, or ask the owner to invite this one."
        />
      )}
      <Button label="Start again" onPress={onBack} />
    </AuthLayout>
  );
}
