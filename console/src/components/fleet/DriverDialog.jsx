import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createDriver, updateDriver } from '../../services/fleetApi';
import { contactSchema } from '../../utils/validation';
import { CheckboxField, ContactFields, FormDialog, TextField } from '../forms';

const editSchema = contactSchema.omit(['email']);

export function AddDriverDialog({ onClose }) {
  const { t } = useTranslation('fleet');
  const form = useValidatedForm(contactSchema, { name: '', phone: '', email: '' });
  const creation = useAction(createDriver, { successMessage: ({ name }) => t('saved', { name }) });
  return (
    <FormDialog
      title={t('driver.add')}
      size="small"
      form={form}
      onSubmit={creation.mutateAsync}
      onClose={onClose}
    >
      <ContactFields emailHint={t('driver.emailHint')} />
    </FormDialog>
  );
}

export function EditDriverDialog({ driver, onClose }) {
  const { t } = useTranslation('fleet');
  const { name, phone, is_active } = driver;
  const form = useValidatedForm(editSchema, { name, phone: phone ?? '', is_active });
  const update = useAction((changes) => updateDriver(driver.id, changes), {
    successMessage: (result) => t('saved', { name: result.name }),
  });
  return (
    <FormDialog
      title={t('driver.editTitle', { name })}
      description={driver.email}
      size="small"
      form={form}
      onSubmit={update.mutateAsync}
      onClose={onClose}
    >
      <TextField name="name" label={t('common:fields.name')} autoFocus />
      <TextField name="phone" type="tel" label={t('common:fields.phone')} />
      <CheckboxField name="is_active" label={t('driver.active')} hint={t('driver.activeHint')} />
    </FormDialog>
  );
}
