import { emailInputProps } from '@/components/forms';
import { FieldSheet } from '@/components/modals';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListRow } from '@/components/ui';
import type { Member, UpdateMemberRequest } from '@/types/api';
import { emailSchema } from '@/utils/forms/fieldSchemas';

import { EditableRow } from './EditableRow';
import { SettingSwitchRow } from './SettingSwitchRow';

interface EmailAlertSettingsProps {
  recipient: Pick<Member, 'emailAlerts' | 'alertEmail'>;
  isReadOnly?: boolean;
  onSave: (request: UpdateMemberRequest) => Promise<void>;
}

export function EmailAlertSettings({
  recipient,
  isReadOnly = false,
  onSave,
}: EmailAlertSettingsProps) {
  return (
    <SettingsGroup
      title="E-mail"
      footnote={
        isReadOnly
          ? 'Only this person and the owner can change these.'
          : undefined
      }
    >
      {isReadOnly ? (
        <ListRow
          title="E-mail alerts"
          icon="mail-outline"
          value={recipient.emailAlerts ? 'On' : 'Off'}
        />
      ) : (
        <SettingSwitchRow
          title="E-mail alerts"
          subtitle="Activations and lost signals"
          icon="mail-outline"
          value={recipient.emailAlerts}
          onSave={emailAlerts => onSave({ emailAlerts })}
        />
      )}
      <EditableRow
        title="Alert address"
        valueText={recipient.alertEmail}
        icon="at-outline"
        isReadOnly={isReadOnly}
        renderSheet={closeSheet => (
          <FieldSheet
            title="Change alert address"
            label="E-mail"
            hint="Only alerts go here. The sign-in address stays the same."
            initialText={recipient.alertEmail}
            schema={emailSchema}
            inputProps={emailInputProps}
            successMessage="Alert address saved"
            onSave={alertEmail => onSave({ alertEmail })}
            onClose={closeSheet}
          />
        )}
      />
    </SettingsGroup>
  );
}
