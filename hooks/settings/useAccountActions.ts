import { useNavigation } from '@react-navigation/native';

import { useDialog } from '@/contexts/DialogContext';
import { useSession } from '@/hooks/auth/useSession';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useAction } from '@/hooks/forms/useAction';
import { useOutboxCounts } from '@/hooks/outbox/useOutboxCounts';
import { deleteCurrentUser } from '@/services/user.service';
import { eraseSession, signOut } from '@/stores/sessionStore';
import { formatCount, joinParts } from '@/utils/formatText';

import { useMembers } from './useMembers';

export function useAccountActions() {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const requireConnection = useRequireConnection();
  const { runAction, isRunning: isDeleting } = useAction();
  const { company, isOwner } = useSession();
  const { members } = useMembers();
  const { pendingCount, notSentCount } = useOutboxCounts();
  const hasUnsentItems = pendingCount + notSentCount > 0;
  const unsentText = formatCount(pendingCount + notSentCount, 'unsent item');

  async function confirmSignOut() {
    const isConfirmed = await showDialog({
      title: hasUnsentItems ? `Sign out with ${unsentText}?` : 'Sign out?',
      message: hasUnsentItems
        ? 'Unsent work stays on this phone, and your team will not see it until you sign in here again.'
        : 'This phone stops getting alerts until you sign in again.',
      icon: hasUnsentItems ? 'cloud-upload-outline' : 'log-out-outline',
      tone: hasUnsentItems ? 'danger' : 'brand',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  async function offerHandOver() {
    const shouldOpenTeam = await showDialog({
      title: 'Hand over ownership first',
      message: `${company.name} needs an owner. Make a technician the owner, or remove everyone else, then delete your account.`,
      icon: 'people-outline',
      confirmLabel: 'Open Team',
    });
    if (shouldOpenTeam) navigation.navigate('Team');
  }

  async function confirmDeletion() {
    if (!requireConnection('Deleting your account')) return;
    if (isOwner && members.length > 1) {
      await offerHandOver();
      return;
    }
    const isConfirmed = await showDialog({
      title: 'Delete your account?',
      message: joinParts(
        [
          isOwner
            ? `Nobody will be able to open ${company.name} again, or get its alerts. Export the log first if you need it.`
            : `You lose access to ${company.name}. Your name stays in its log.`,
          hasUnsentItems && `${unsentText} on this phone will be lost.`,
          'This cannot be undone.',
        ],
        ' '
      ),
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await deleteCurrentUser();
      await eraseSession();
    }, 'Your account is deleted');
  }

  return { confirmSignOut, confirmDeletion, isDeleting };
}
