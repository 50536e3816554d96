import { useState } from 'react';

import { emailInputProps } from '@/components/forms';
import { FieldSheet } from '@/components/modals';
import { Button } from '@/components/ui';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useInviteActions } from '@/hooks/settings/useInviteActions';
import { emailSchema } from '@/utils/forms/fieldSchemas';

const errorTexts = {
  email_taken:
    'This address already belongs to another company. Invite another address, or ask them to delete that account first.',
  invite_pending:
    'This address is already invited. Tap its invite to resend it.',
};

export function InviteButton() {
  const requireConnection = useRequireConnection();
  const { sendInvite } = useInviteActions();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <>
      <Button
        label="Invite a technician"
        icon="person-add-outline"
        onPress={() => setIsInviting(requireConnection('Sending an invite'))}
      />
      {isInviting && (
        <FieldSheet
          title="Invite a technician"
          label="E-mail"
          hint="They get an e-mail that explains how to join. The invite lasts 7 days."
          initialText=""
          schema={emailSchema}
          inputProps={{
            ...emailInputProps,
            placeholder: 'name@company.com',
            autoComplete: 'off',
            returnKeyType: 'send',
          }}
          submitLabel="Send invite"
          successMessage="Invite sent"
          errorTexts={errorTexts}
          onSave={sendInvite}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
