import { StyleSheet } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import {
  emailInputProps,
  FormTextField,
  getNextFieldProps,
  PasswordField,
} from '@/components/forms';
import { Button, Notice } from '@/components/ui';
import { useSessionExpiry } from '@/hooks/auth/useSession';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import { spacing } from '@/theme';
import type { CodeRequestPurpose, RootScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/formatText';

function describeExpiry(unsentCount: number): string {
  return unsentCount > 0
    ? `Sign in again to send ${formatCount(unsentCount, 'item')} saved on this phone.`
    : 'Sign in again to carry on.';
}

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const expiry = useSessionExpiry();
  const { form, submit, isSubmitting, submitError } = useSignInForm(
    route.params?.email ?? expiry?.email
  );

  const openCodeRequest = (purpose: CodeRequestPurpose) =>
    navigation.navigate('CodeRequest', {
      purpose,
      email: form.getValues('email'),
    });

  return (
    <AuthLayout
      title="Sign in"
      footer={
        <AuthLink
          prompt="New here?"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      {expiry && (
        <Notice
          icon="time-outline"
          title="Your session has ended"
          message={describeExpiry(expiry.unsentCount)}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        {...emailInputProps}
        autoComplete="username"
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        placeholder="Your password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => openCodeRequest('passwordReset')}
        style={styles.forgotPassword}
      />
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
      <Button
        label="E-mail me a code instead"
        variant="secondary"
        onPress={() => openCodeRequest('signIn')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
