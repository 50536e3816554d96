export { FieldFrame } from './FieldFrame';
export { FieldRow } from './FieldRow';
export { FormSection } from './FormSection';
export { InputButton } from './InputButton';
export { SearchField } from './SearchField';
export { SelectField } from './SelectField';
export { FormTextField, TextField, type FormTextFieldProps } from './TextField';
