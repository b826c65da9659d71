import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { sendCode, verifyCode } from '../../services/sessionApi';
import { setToken } from '../../services/tokenStore';
import { yup } from '../../utils/validation';
import { Button } from '../common';
import { Form, FormError, SubmitButton, TextField } from '../forms';

const schema = yup.object({
  code: yup
    .string()
    .transform((text) => text.replace(/\s/g, ''))
    .matches(/^\d{6}$/, 'signIn:codeFormat'),
});

export default function CodeForm({ email, onChangeEmail }) {
  const { t } = useTranslation('signIn');
  const form = useValidatedForm(schema, { code: '' });
  const resend = useAction(sendCode, { successMessage: t('resent') });

  async function submitCode({ code }) {
    setToken((await verifyCode(email, code)).token);
  }

  return (
    <Form form={form} onSubmit={submitCode}>
      <p className="wrap-anywhere text-secondary">{t('codePrompt', { email })}</p>
      <TextField
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormError />
      <SubmitButton>{t('submit')}</SubmitButton>
      <div className="-mx-3 flex flex-wrap justify-between">
        <Button
          variant="ghost"
          size="small"
          isLoading={resend.isPending}
          onClick={() => resend.run(email)}
        >
          {t('resend')}
        </Button>
        <Button variant="ghost" size="small" onClick={onChangeEmail}>
          {t('changeEmail')}
        </Button>
      </div>
    </Form>
  );
}
