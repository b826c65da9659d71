import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Dialog, { DialogActions } from './Dialog';
import Notice from './Notice';

/** Closes once `onConfirm` resolves, and shows its error otherwise. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog title={title} description={message} size="small" onClose={onClose}>
      {confirmation.isError && <Notice tone="danger">{confirmation.error.message}</Notice>}
      <DialogActions>
        <Button variant="secondary" data-autofocus onClick={() => onClose()}>
          {cancelLabel ?? t('actions.cancel')}
        </Button>
        <Button
          variant={variant}
          isLoading={confirmation.isPending}
          onClick={() => confirmation.mutate()}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
