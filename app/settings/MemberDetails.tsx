import { MemberRow } from '@/components/settings/MemberRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListGroup, ListRow } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useMemberActions } from '@/hooks/settings/useMemberActions';
import type { Member } from '@/types/api';

import { EmailAlertSettings } from './EmailAlertSettings';

interface MemberDetailsProps {
  member: Member;
}

export function MemberDetails({ member }: MemberDetailsProps) {
  const { user, isOwner } = useSession();
  const { saveMember, confirmHandOver, confirmRemoval, isRunning } =
    useMemberActions(member);
  const isSelf = member.id === user.id;

  return (
    <>
      <ListGroup>
        <MemberRow member={member} />
      </ListGroup>
      <EmailAlertSettings
        recipient={member}
        isReadOnly={!isOwner && !isSelf}
        onSave={saveMember}
      />
      {isOwner && !isSelf && (
        <SettingsGroup title="Access">
          <ListRow
            title="Hand over ownership"
            subtitle="You become a technician"
            icon="key-outline"
            trailing={null}
            disabled={isRunning}
            onPress={confirmHandOver}
          />
          <ListRow
            title="Remove from team"
            icon="person-remove-outline"
            tone="danger"
            trailing={null}
            disabled={isRunning}
            onPress={confirmRemoval}
          />
        </SettingsGroup>
      )}
    </>
  );
}
