import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '@/config/limits';

import type { InputBoxProps } from './InputBox';
import { InputButton } from './InputButton';
import { FormTextField, type FormTextFieldProps } from './TextField';

interface PasswordFieldProps<
  Values extends FieldValues,
  Output,
> extends FormTextFieldProps<Values, Output> {
  /** Makes the password manager offer a new password instead of a saved one. */
  isNew?: boolean;
}

export const emailInputProps = {
  icon: 'mail-outline',
  placeholder: 'you@company.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputBoxProps;

export const personNameInputProps = {
  icon: 'person-outline',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies InputBoxProps;

export const companyNameInputProps = {
  icon: 'business-outline',
  textContentType: 'organizationName',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies InputBoxProps;

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values, Output>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <InputButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
