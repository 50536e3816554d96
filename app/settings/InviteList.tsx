import { useState } from 'react';

import { ActionSheet } from '@/components/modals';
import { InviteRow } from '@/components/settings/InviteRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useSession } from '@/hooks/auth/useSession';
import { useInviteActions } from '@/hooks/settings/useInviteActions';
import { useInvites } from '@/hooks/settings/useInvites';
import { useNow } from '@/hooks/useNow';
import type { Invite } from '@/types/api';

export function InviteList() {
  const now = useNow();
  const { isOwner } = useSession();
  const { invites } = useInvites();
  const { sendAgain, confirmRevocation } = useInviteActions();
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
  if (invites.length === 0) return null;

  return (
    <>
      <SettingsGroup title="Invites">
        {invites.map(invite => (
          <InviteRow
            key={invite.id}
            invite={invite}
            now={now}
            onPress={isOwner ? () => setSelectedInvite(invite) : undefined}
          />
        ))}
      </SettingsGroup>
      {selectedInvite && (
        <ActionSheet
          title={selectedInvite.email}
          actions={[
            {
              label: 'Resend invite',
              description: 'It then lasts another 7 days',
              icon: 'paper-plane-outline',
              onPress: () => sendAgain(selectedInvite),
            },
            {
              label: 'Revoke invite',
              icon: 'close-circle-outline',
              tone: 'danger',
              onPress: () => confirmRevocation(selectedInvite),
            },
          ]}
          onClose={() => setSelectedInvite(null)}
        />
      )}
    </>
  );
}
