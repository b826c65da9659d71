// Fields of the enclosing `Form`. Extra props go to the input element.
import { Field as HeadlessField, Input, Label, Select, Textarea } from '@headlessui/react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field, { FieldMessage, useFieldError } from './Field';

function RegisteredField({
  as: Control,
  name,
  label,
  isLabelHidden,
  hint,
  suffix,
  className,
  ...props
}) {
  const { register } = useFormContext();
  const error = useFieldError(name);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}
    >
      <div className="relative flex items-center">
        <Control
          invalid={Boolean(error)}
          className={`control ${suffix ? 'pr-12!' : ''}`}
          {...props}
          {...register(name)}
        />
        {suffix && (
          <span className="pointer-events-none absolute right-3 text-secondary">{suffix}</span>
        )}
      </div>
    </Field>
  );
}

export function TextField(props) {
  return <RegisteredField as={Input} autoComplete="off" {...props} />;
}

/** Its schema comes from `createCentsSchema`, and its initial text from `toMoneyInput`. */
export function MoneyField(props) {
  return <TextField inputMode="decimal" suffix="€" {...props} />;
}

export function TextAreaField(props) {
  return <RegisteredField as={Textarea} rows={3} {...props} />;
}

/** `options` is a list of `{ value, label, disabled? }`. */
export function SelectField({ options, ...props }) {
  return (
    <RegisteredField as={Select} {...props}>
      {options.map(({ value, label, disabled }) => (
        <option key={value} value={value} disabled={disabled}>
          {label}
        </option>
      ))}
    </RegisteredField>
  );
}

export function CheckboxField({ name, label, hint, ...props }) {
  const { register } = useFormContext();
  const error = useFieldError(name);
  return (
    <HeadlessField className="flex items-start gap-2.5">
      <Input
        type="checkbox"
        className="mt-0.5 size-4 shrink-0 accent-primary"
        {...props}
        {...register(name)}
      />
      <div>
        <Label className="font-medium">{label}</Label>
        <FieldMessage error={error} hint={hint} />
      </div>
    </HeadlessField>
  );
}

/** The fields of `contactSchema`. */
export function ContactFields({ emailHint, isEmailReadOnly = false }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t('fields.name')} autoFocus />
      <TextField name="phone" type="tel" label={t('fields.phone')} />
      <TextField
        name="email"
        type="email"
        label={t('fields.email')}
        hint={emailHint}
        readOnly={isEmailReadOnly}
      />
    </>
  );
}
