import { useDialog } from '@/contexts/DialogContext';
import { useAction } from '@/hooks/forms/useAction';
import {
  createInvite,
  resendInvite,
  revokeInvite,
} from '@/services/invites.service';
import { invitesStore } from '@/stores/resourceStores';
import type { Invite } from '@/types/api';

async function sendInvite(email: string): Promise<void> {
  invitesStore.putRecords([await createInvite(email)]);
}

export function useInviteActions() {
  const showDialog = useDialog();
  const { runAction } = useAction();

  function sendAgain({ id, email }: Invite) {
    return runAction(
      async () => invitesStore.putRecords([await resendInvite(id)]),
      `Invite sent again to ${email}`
    );
  }

  async function confirmRevocation({ id, email }: Invite) {
    const isConfirmed = await showDialog({
      title: 'Revoke this invite?',
      message: `${email} will no longer be able to join your team.`,
      icon: 'close-circle-outline',
      tone: 'danger',
      confirmLabel: 'Revoke',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await revokeInvite(id);
      invitesStore.removeRecords([id]);
    }, 'Invite revoked');
  }

  return { sendInvite, sendAgain, confirmRevocation };
}
