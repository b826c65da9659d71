export { default as Field, useFieldError } from './Field';
export { default as Form, FormError, SubmitButton } from './Form';
export { default as FormDialog } from './FormDialog';
export {
  CheckboxField,
  ContactFields,
  MoneyField,
  SelectField,
  TextAreaField,
  TextField,
} from './inputs';
export { default as SearchField } from './SearchField';
