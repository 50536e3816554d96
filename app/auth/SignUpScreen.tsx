import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import {
  companyNameInputProps,
  emailInputProps,
  FormTextField,
  getNextFieldProps,
  PasswordField,
  personNameInputProps,
} from '@/components/forms';
import { Button, Notice } from '@/components/ui';
import { useSignUpForm } from '@/hooks/auth/useSignUpForm';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import type { CodeRequestPurpose, RootScreenProps } from '@/types/navigation';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const { form, submit, isSubmitting, submitError } = useSignUpForm();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function openCodeRequest(purpose: CodeRequestPurpose) {
    const { email, name, companyName } = form.getValues();
    navigation.navigate('CodeRequest', {
      purpose,
      email,
      draft: { name, companyName },
    });
  }

  function openSignIn() {
    allowLeaving();
    navigation.popTo('SignIn', { email: form.getValues('email') });
  }

  return (
    <AuthLayout
      title="Create an account"
      description="You become the owner of your company’s account, and can invite your technicians."
      onBack={navigation.goBack}
      footer={
        <>
          <AuthLink
            prompt="Got an invite?"
            label="Join your team"
            onPress={() => openCodeRequest('join')}
          />
          <AuthLink
            prompt="Already have an account?"
            label="Sign in"
            onPress={openSignIn}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        {...personNameInputProps}
        {...getNextFieldProps(form, 'companyName')}
      />
      <FormTextField
        control={form.control}
        name="companyName"
        label="Company name"
        {...companyNameInputProps}
        {...getNextFieldProps(form, 'email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        {...emailInputProps}
        textContentType="username"
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button
        label="Create account"
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Button
        label="E-mail me a code instead"
        variant="secondary"
        onPress={() => openCodeRequest('signUp')}
      />
    </AuthLayout>
  );
}
