import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createOperator } from '../../services/staffApi';
import { contactSchema } from '../../utils/validation';
import { ContactFields, FormDialog } from '../forms';

export default function OperatorDialog({ onClose }) {
  const { t } = useTranslation('staff');
  const form = useValidatedForm(contactSchema, { name: '', phone: '', email: '' });
  const creation = useAction(createOperator, {
    successMessage: ({ name }) => t('canSignIn', { name }),
  });
  return (
    <FormDialog
      title={t('add')}
      description={t('addDescription')}
      size="small"
      form={form}
      onSubmit={creation.mutateAsync}
      onClose={onClose}
    >
      <ContactFields emailHint={t('emailHint')} />
    </FormDialog>
  );
}
