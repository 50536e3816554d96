import { AuthLayout } from '@/components/auth/AuthLayout';
import { emailInputProps, FormTextField } from '@/components/forms';
import { Button, Notice } from '@/components/ui';
import { useCodeRequestForm } from '@/hooks/auth/useCodeRequestForm';
import type { CodeRequestPurpose, RootScreenProps } from '@/types/navigation';

const textsByPurpose: Record<
  CodeRequestPurpose,
  { title: string; description: string }
> = {
  signIn: {
    title: 'Sign in with a code',
    description: 'We e-mail you a six-digit code. No password needed.',
  },
  signUp: {
    title: 'Sign up with a code',
    description: 'We e-mail you a six-digit code. No password needed.',
  },
  passwordReset: {
    title: 'Forgot your password?',
    description:
      'We e-mail you a six-digit code that signs you in. Then you choose a new password.',
  },
  join: {
    title: 'Join your team',
    description:
      'Enter the address that your invite was sent to. We e-mail you a code to check that it is yours.',
  },
};

export function CodeRequestScreen({
  navigation,
  route,
}: RootScreenProps<'CodeRequest'>) {
  const { form, submit, isSubmitting, submitError } = useCodeRequestForm(
    route.params
  );

  return (
    <AuthLayout
      {...textsByPurpose[route.params.purpose]}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        {...emailInputProps}
        autoFocus={route.params.email === ''}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button label="Send code" isLoading={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
