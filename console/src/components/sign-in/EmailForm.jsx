import { useTranslation } from 'react-i18next';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { sendCode } from '../../services/sessionApi';
import { contactSchema } from '../../utils/validation';
import { Form, FormError, SubmitButton, TextField } from '../forms';

const schema = contactSchema.pick(['email']);

export default function EmailForm({ onSent }) {
  const { t } = useTranslation('signIn');
  const form = useValidatedForm(schema, { email: '' });

  async function submitEmail({ email }) {
    await sendCode(email);
    onSent(email);
  }

  return (
    <Form form={form} onSubmit={submitEmail}>
      <p className="text-secondary">{t('emailPrompt')}</p>
      <TextField
        name="email"
        type="email"
        label={t('common:fields.email')}
        autoComplete="email"
        autoFocus
      />
      <FormError />
      <SubmitButton>{t('sendCode')}</SubmitButton>
    </Form>
  );
}
