import { companyNameInputProps } from '@/components/forms';
import {
  Footer,
  PendingContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/components/layout';
import { FieldSheet } from '@/components/modals';
import { MemberRow } from '@/components/settings/MemberRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListGroup, type BadgeProps } from '@/components/ui';
import { useConnection } from '@/hooks/data/useConnection';
import { useMembers } from '@/hooks/settings/useMembers';
import { useProfile } from '@/hooks/settings/useProfile';
import type { Member } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { companyNameSchema } from '@/utils/auth/accountSchemas';

import { EditableRow } from './EditableRow';
import { InviteButton } from './InviteButton';
import { InviteList } from './InviteList';

function getMemberBadges(member: Member, userId: string): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (member.id === userId) badges.push({ label: 'You', tone: 'info' });
  if (member.emailAlerts) {
    badges.push({ label: 'E-mail alerts', tone: 'success', icon: 'mail' });
  }
  return badges;
}

export function TeamScreen({ navigation }: RootScreenProps<'Team'>) {
  const { user, company, isOwner, saveCompany } = useProfile();
  const { members, status, error, refresh } = useMembers();
  const { synchronizeNow } = useConnection();
  const header = <StackHeader title="Team" subtitle={company.name} />;

  if (status !== 'ready') {
    return (
      <Screen header={header}>
        <PendingContent subject="the team" error={error} onRetry={refresh} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        isOwner && (
          <Footer>
            <InviteButton />
          </Footer>
        )
      }
    >
      <ScrollContent onRefresh={synchronizeNow}>
        <ListGroup>
          <EditableRow
            title="Company name"
            valueText={company.name}
            icon="business-outline"
            isReadOnly={!isOwner}
            renderSheet={closeSheet => (
              <FieldSheet
                title="Rename company"
                label="Company name"
                hint="Shown on reports and invites."
                initialText={company.name}
                schema={companyNameSchema}
                inputProps={companyNameInputProps}
                successMessage="Company renamed"
                onSave={name => saveCompany({ name })}
                onClose={closeSheet}
              />
            )}
          />
        </ListGroup>
        <SettingsGroup
          title="Members"
          footnote={
            isOwner
              ? 'Everyone sees all customers, traps and alerts. Only you manage the team, the trap types and the gateway.'
              : 'Only the owner can invite or remove people, and rename the company.'
          }
        >
          {members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              extraBadges={getMemberBadges(member, user.id)}
              onPress={() =>
                navigation.navigate('Member', { memberId: member.id })
              }
            />
          ))}
        </SettingsGroup>
        <InviteList />
      </ScrollContent>
    </Screen>
  );
}
