import { useState } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { NoOpenInvite } from '@/components/auth/NoOpenInvite';
import {
  companyNameInputProps,
  FormTextField,
  personNameInputProps,
} from '@/components/forms';
import {
  Avatar,
  Button,
  ListGroup,
  ListRow,
  Notice,
  SelectionMark,
} from '@/components/ui';
import { useAccountSetupForm } from '@/hooks/auth/useAccountSetupForm';
import type { RootScreenProps } from '@/types/navigation';

/** Follows the code of an address without an account: the user joins a company or creates one. */
export function AccountSetupScreen({
  navigation,
  route,
}: RootScreenProps<'AccountSetup'>) {
  const { email, purpose, grant } = route.params;
  const {
    form,
    openInvites,
    selectedInvite,
    submit,
    isSubmitting,
    submitError,
  } = useAccountSetupForm(route.params);
  const isJoining = selectedInvite !== undefined;
  const hasOpenInvite = openInvites.length > 0;
  const closedInvites = grant.invites.filter(
    ({ status }) => status === 'expired' || status === 'revoked'
  );
  // An address with a company cannot be invited, so nobody may create one by mistake.
  const [isExplainingInvite, setIsExplainingInvite] = useState(
    !hasOpenInvite && (purpose === 'join' || closedInvites.length > 0)
  );

  if (isExplainingInvite) {
    return (
      <NoOpenInvite
        email={email}
        closedInvites={closedInvites}
        onBack={navigation.goBack}
        onCreateCompany={() => setIsExplainingInvite(false)}
      />
    );
  }

  return (
    <AuthLayout
      title={isJoining ? 'Join your team' : 'Create your company'}
      description={
        isJoining
          ? `${email} is confirmed. You join as a technician.`
          : `${email} is confirmed, and has no account yet.`
      }
      onBack={navigation.goBack}
      footer={
        hasOpenInvite && (
          <AuthLink
            prompt={isJoining ? 'Not your team?' : 'Changed your mind?'}
            label={isJoining ? 'Create your own company' : 'Use your invite'}
            onPress={() => form.setValue('mode', isJoining ? 'create' : 'join')}
          />
        )
      }
    >
      {isJoining && (
        <ListGroup>
          {openInvites.map(invite => (
            <ListRow
              key={invite.id}
              role="radio"
              title={invite.companyName}
              subtitle={`Invited by ${invite.invitedByName}`}
              leading={<Avatar name={invite.companyName} />}
              isChecked={invite === selectedInvite}
              trailing={
                openInvites.length > 1 && (
                  <SelectionMark
                    shape="radio"
                    isSelected={invite === selectedInvite}
                  />
                )
              }
              onPress={() => form.setValue('inviteId', invite.id)}
            />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        hint="Shown on the alerts you confirm and the visits you register."
        {...personNameInputProps}
        returnKeyType={isJoining ? 'go' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={
          isJoining ? submit : () => form.setFocus('companyName')
        }
      />
      {!isJoining && (
        <FormTextField
          control={form.control}
          name="companyName"
          label="Company name"
          {...companyNameInputProps}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button
        label={isJoining ? 'Join team' : 'Create account'}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </AuthLayout>
  );
}
