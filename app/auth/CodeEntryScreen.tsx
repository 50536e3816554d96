import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { CodeField } from '@/components/auth/CodeField';
import { AppText, Button, Notice } from '@/components/ui';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import type { RootScreenProps } from '@/types/navigation';

export function CodeEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CodeEntry'>) {
  const entry = useCodeEntry(route.params);
  const canResend = entry.secondsUntilResend === 0;

  return (
    <AuthLayout
      title="Check your e-mail"
      description={
        <>
          We sent a code to{' '}
          <AppText variant="bodyStrong">{route.params.email}</AppText>. It works
          for 10 minutes.
        </>
      }
      onBack={navigation.goBack}
      footer={
        <AuthLink
          prompt="Nothing in your inbox or spam?"
          label="Change the address"
          onPress={navigation.goBack}
        />
      }
    >
      {route.params.purpose === 'invitedSignUp' && (
        <Notice
          tone="info"
          icon="people-outline"
          message="A company has invited this address. Enter the code to see the invite."
        />
      )}
      <CodeField
        code={entry.code}
        error={entry.error}
        onChange={entry.changeCode}
      />
      <Button
        label="Continue"
        isLoading={entry.isVerifying}
        onPress={entry.submit}
      />
      <Button
        label={
          canResend
            ? 'Send a new code'
            : `New code in ${entry.secondsUntilResend} s`
        }
        variant="secondary"
        disabled={!canResend}
        isLoading={entry.isResending}
        onPress={entry.resendCode}
      />
    </AuthLayout>
  );
}
