import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { CodeField } from '@/components/auth/CodeField';
import { AppText, Button, Notice } from '@/components/ui';
import { useCodeEntry } from '@/hooks/auth/useCodeEntry';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

export function CodeEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CodeEntry'>) {
  const entry = useCodeEntry(route.params);

  return (
    <AuthLayout
      title="Check your e-mail"
      description={
        <>
          We sent a code to{'\n'}
          <AppText variant="bodyStrong">{route.params.email}</AppText>
        </>
      }
      onBack={navigation.goBack}
      footer={
        <AuthLink
          prompt="Not in your inbox or spam?"
          label="Change address"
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
      <View style={styles.actions}>
        <Button
          label="Paste code"
          variant="text"
          icon="clipboard-outline"
          onPress={entry.pasteCode}
        />
        {entry.secondsUntilResend > 0 ? (
          <AppText color="textTertiary">
            Resend in {entry.secondsUntilResend} s
          </AppText>
        ) : (
          <Button
            label="Resend code"
            variant="text"
            isLoading={entry.isResending}
            onPress={entry.resendCode}
          />
        )}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
