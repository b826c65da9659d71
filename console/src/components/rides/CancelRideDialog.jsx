import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { cancelRide } from '../../services/ridesApi';
import { reasonSchema, yup } from '../../utils/validation';
import { FormDialog, TextAreaField } from '../forms';

const schema = yup.object({ reason: reasonSchema });

/** `ride` needs `id` and `reference`. */
export default function CancelRideDialog({ ride, onClose }) {
  const { t } = useTranslation('rides');
  const form = useValidatedForm(schema, { reason: '' });
  const cancellation = useAction(({ reason }) => cancelRide(ride.id, reason), {
    successMessage: t('cancel.success', { reference: ride.reference }),
  });
  return (
    <FormDialog
      title={t('cancel.title', { reference: ride.reference })}
      description={t('cancel.description')}
      size="small"
      form={form}
      submitLabel={t('cancel.submit')}
      submitVariant="danger"
      cancelLabel={t('cancel.keep')}
      onSubmit={cancellation.mutateAsync}
      onClose={onClose}
    >
      <TextAreaField
        name="reason"
        label={t('common:fields.reason')}
        hint={t('cancel.hint')}
        autoFocus
      />
    </FormDialog>
  );
}
