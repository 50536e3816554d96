import { getNextFieldProps, PasswordField } from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { usePasswordForm } from '@/hooks/settings/usePasswordForm';
import type { PasswordOffer, RootScreenProps } from '@/types/navigation';

const noticesByOffer: Record<
  PasswordOffer,
  { title: string; message: string }
> = {
  forgotten: {
    title: 'You are signed in',
    message: 'Choose a new password for next time.',
  },
  cleared: {
    title: 'Your address is confirmed',
    message:
      'As this was your first code, your password and alert address were reset and other phones signed out. Set a new password, or keep using codes.',
  },
  newAccount: {
    title: 'Your account is ready',
    message:
      'It has no password yet. Set one now, or sign in with a code each time.',
  },
};

export function PasswordScreen({ route }: RootScreenProps<'Password'>) {
  const offer = route.params?.offer;
  const { user } = useSession();
  const {
    form,
    needsCurrentPassword,
    close,
    submit,
    isSubmitting,
    submitError,
  } = usePasswordForm(offer !== undefined);

  return (
    <FormScreen
      header={
        <StackHeader
          title={needsCurrentPassword ? 'Change password' : 'Set a password'}
          subtitle={user.email}
        />
      }
      error={submitError}
      submitButton={
        <>
          <Button
            label="Save password"
            isLoading={isSubmitting}
            onPress={submit}
          />
          {offer && <Button label="Not now" variant="text" onPress={close} />}
        </>
      }
    >
      {offer && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          {...noticesByOffer[offer]}
        />
      )}
      {needsCurrentPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out, and reset it with a code."
          {...getNextFieldProps(form, 'newPassword')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {!offer && (
        <Notice
          tone="brand"
          icon="phone-portrait-outline"
          message="Saving signs you out on your other phones."
        />
      )}
    </FormScreen>
  );
}
