import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Dialog, DialogActions } from '../common';
import Form, { FormError, SubmitButton } from './Form';

/** Closes once `onSubmit(values)` resolves, and asks before it discards what was typed. */
export default function FormDialog({
  form,
  onSubmit,
  onClose,
  submitLabel,
  submitVariant,
  isSubmitDisabled = false,
  cancelLabel,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function requestClose() {
    if (isSubmitting) return;
    if (isDirty) setIsDiscardOpen(true);
    else onClose();
  }

  async function submitAndClose(values) {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog onClose={requestClose} {...dialogProps}>
      <Form form={form} onSubmit={submitAndClose}>
        {children}
        <DialogActions>
          <div className="mb-1 w-full empty:hidden">
            <FormError />
          </div>
          <Button variant="secondary" disabled={isSubmitting} onClick={onClose}>
            {cancelLabel ?? t('actions.cancel')}
          </Button>
          <SubmitButton variant={submitVariant} disabled={isSubmitDisabled}>
            {submitLabel ?? t('actions.save')}
          </SubmitButton>
        </DialogActions>
      </Form>
      {isDiscardOpen && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={onClose}
          onClose={() => setIsDiscardOpen(false)}
        />
      )}
    </Dialog>
  );
}
