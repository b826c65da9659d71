import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { LANGUAGE_NAMES } from '../../i18n';
import { createCustomer, updateCustomer } from '../../services/customersApi';
import { formatPhone } from '../../utils/formatters';
import { contactSchema, yup } from '../../utils/validation';
import { ContactFields, FormDialog, SelectField } from '../forms';

const schema = contactSchema.shape({ email: yup.string().trim().email() });
const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

/** Edits `customer`, or creates one if it is omitted. */
export default function CustomerDialog({ customer, onSaved, onClose }) {
  const { t } = useTranslation('customers');
  const form = useValidatedForm(schema, {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? ''),
    email: customer?.email ?? '',
    language: customer?.language ?? 'fr',
  });
  const saving = useAction(
    (details) => (customer ? updateCustomer(customer.id, details) : createCustomer(details)),
    {
      successMessage: ({ name }) => t('saved', { name }),
    },
  );

  async function submitDetails(values) {
    const savedCustomer = await saving.mutateAsync({ ...values, email: values.email || null });
    onSaved?.(savedCustomer);
  }

  const hasEmail = Boolean(customer?.email);
  return (
    <FormDialog
      title={customer ? t('edit') : t('add')}
      size="small"
      form={form}
      onSubmit={submitDetails}
      onClose={onClose}
    >
      <ContactFields
        emailHint={hasEmail ? t('emailFixedHint') : t('emailHint')}
        isEmailReadOnly={hasEmail}
      />
      <SelectField name="language" label={t('common:layout.language')} options={LANGUAGE_OPTIONS} />
    </FormDialog>
  );
}
