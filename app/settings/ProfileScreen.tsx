import { personNameInputProps } from '@/components/forms';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { FieldSheet } from '@/components/modals';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListRow } from '@/components/ui';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useProfile } from '@/hooks/settings/useProfile';
import type { RootScreenProps } from '@/types/navigation';
import { personNameSchema } from '@/utils/auth/accountSchemas';

import { EditableRow } from './EditableRow';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const { user, company, saveUser } = useProfile();
  const requireConnection = useRequireConnection();

  return (
    <Screen header={<StackHeader title="Profile" subtitle={company.name} />}>
      <ScrollContent>
        <SettingsGroup
          title="You"
          footnote="Shown on the alerts you confirm, the visits you register and customers’ reports."
        >
          <EditableRow
            title="Name"
            valueText={user.name}
            icon="person-outline"
            renderSheet={closeSheet => (
              <FieldSheet
                title="Change name"
                label="Your name"
                hint="Earlier log entries keep the name that you had then."
                initialText={user.name}
                schema={personNameSchema}
                inputProps={personNameInputProps}
                successMessage="Name saved"
                onSave={name => saveUser({ name })}
                onClose={closeSheet}
              />
            )}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Signing in"
          footnote="You can always sign in with a code sent to this address."
        >
          <ListRow
            title="E-mail"
            subtitle={user.email}
            subtitleLineCount={4}
            icon="mail-outline"
          />
          <ListRow
            title={user.hasPassword ? 'Change password' : 'Set a password'}
            icon="lock-closed-outline"
            onPress={() => {
              if (requireConnection('Setting a password')) {
                navigation.navigate('Password');
              }
            }}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
