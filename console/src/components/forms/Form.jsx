import { FormProvider, useFormState } from 'react-hook-form';
import { Button, Notice } from '../common';

/** Shows why the last submission failed. */
export function FormError() {
  const message = useFormState().errors.root?.submission?.message;
  return message ? <Notice tone="danger">{message}</Notice> : null;
}

export function SubmitButton(props) {
  return <Button type="submit" isLoading={useFormState().isSubmitting} {...props} />;
}

/** `form` comes from `useValidatedForm`. If `onSubmit` rejects, `FormError` shows the reason. */
export default function Form({ form, onSubmit, className = 'flex flex-col gap-4', children }) {
  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root.submission', { message: error.message });
    }
  }

  function handleSubmit(event) {
    // React events cross portals, so a form in a nested dialog would submit its parent too.
    event.stopPropagation();
    return form.handleSubmit(submitValues)(event);
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={handleSubmit} className={className}>
        {children}
      </form>
    </FormProvider>
  );
}
