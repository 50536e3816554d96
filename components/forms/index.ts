export {
  companyNameInputProps,
  emailInputProps,
  PasswordField,
  personNameInputProps,
} from './accountFields';
export { useControlStyles } from './controlStyles';
export { FieldFrame } from './FieldFrame';
export { FieldRow } from './FieldRow';
export { getNextFieldProps } from './focusChain';
export { FormSection } from './FormSection';
export type { InputBoxProps } from './InputBox';
export { InputButton } from './InputButton';
export { SearchField } from './SearchField';
export { SelectField } from './SelectField';
export { FormTextField, TextField, type FormTextFieldProps } from './TextField';
