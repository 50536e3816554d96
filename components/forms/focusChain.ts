import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** The props that make a field's return key focus `nextName`, with the keyboard still open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setFocus'>,
  nextName: FieldPath<Values>
): TextInputProps {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
