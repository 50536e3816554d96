import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useMembers } from '@/hooks/settings/useMembers';
import type { RootScreenProps } from '@/types/navigation';

import { MemberDetails } from './MemberDetails';

export function MemberScreen({ navigation, route }: RootScreenProps<'Member'>) {
  const { company } = useSession();
  const { members } = useMembers();
  const member = members.find(({ id }) => id === route.params.memberId);

  return (
    <Screen
      header={<StackHeader title="Team member" subtitle={company.name} />}
    >
      <ScrollContent>
        {member ? (
          <MemberDetails member={member} />
        ) : (
          <EmptyState
            icon="person-remove-outline"
            title="No longer on the team"
            message="Their name stays on their entries in the log."
          >
            <Button label="Back to the team" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
