import { useDialog } from '@/contexts/DialogContext';
import { useAction } from '@/hooks/forms/useAction';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { transferOwnership } from '@/services/company.service';
import { removeMember, updateMember } from '@/services/members.service';
import { membersStore } from '@/stores/resourceStores';
import { putProfile } from '@/stores/sessionStore';
import type { Member, UpdateMemberRequest } from '@/types/api';

import { useProfile } from './useProfile';

export function useMemberActions(member: Member) {
  const closeScreen = useCloseScreen();
  const showDialog = useDialog();
  const { runAction, isRunning } = useAction();
  const { user, company, saveUser } = useProfile();

  async function saveMember(request: UpdateMemberRequest): Promise<void> {
    if (member.id === user.id) await saveUser(request);
    else membersStore.putRecords([await updateMember(member.id, request)]);
  }

  async function confirmHandOver() {
    const isConfirmed = await showDialog({
      title: `Make ${member.name} the owner?`,
      message: `You become a technician at ${company.name}. Only the new owner can hand ownership back.`,
      icon: 'key-outline',
      tone: 'warning',
      confirmLabel: 'Hand over',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await transferOwnership(member.id);
      putProfile({ user: { ...user, role: 'technician' } });
      await membersStore.refresh();
    }, `${member.name} is now the owner`);
  }

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: `Remove ${member.name}?`,
      message:
        'They are signed out at once, and visits that their phone has not sent yet will not arrive. Their name stays in the log.',
      icon: 'person-remove-outline',
      tone: 'danger',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await removeMember(member.id);
      closeScreen();
      membersStore.removeRecords([member.id]);
    }, `${member.name} was removed`);
  }

  return { saveMember, confirmHandOver, confirmRemoval, isRunning };
}
