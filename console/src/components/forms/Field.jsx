import { Description, Field as HeadlessField, Label } from '@headlessui/react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns the translated validation error of the field `name`, if it has one. */
export function useFieldError(name) {
  const { t } = useTranslation();
  const message = get(useFormState({ name }).errors, name)?.message;
  if (!message) return undefined;
  return typeof message === 'string' ? t(message) : t(message.key, { replace: message.values });
}

export function FieldMessage({ error, hint }) {
  if (error)
    return (
      <Description role="alert" className="text-xs font-medium text-danger-solid">
        {error}
      </Description>
    );
  return hint ? <Description className="text-xs text-secondary">{hint}</Description> : null;
}

/** Gives a Headless UI control its label, hint and error. */
export default function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className = '',
  children,
}) {
  return (
    <HeadlessField className={`flex min-w-0 flex-col gap-1 ${className}`}>
      <Label className={isLabelHidden ? 'sr-only' : 'font-medium'}>{label}</Label>
      {children}
      <FieldMessage error={error} hint={hint} />
    </HeadlessField>
  );
}
