import { useTranslation } from 'react-i18next';
import { Button, CodeInput, Column, ErrorNotice } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useIsOnline } from '../../../../hooks/connectivity';
import { AuthLayout } from '../../AuthLayout';
import { CODE_LENGTH } from '../hooks/useSignInFlow';

export function CodeStep({ flow }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resendInS = Math.ceil((flow.resendAt - useNow(1000)) / 1000);
  const countdown = `0:${String(resendInS).padStart(2, '0')}`;
  return (
    <AuthLayout
      title={t('auth.code.title')}
      intro={t('auth.code.intro', { email: flow.email.trim() })}
      footer={<Button label={t('auth.code.changeEmail')} variant="text" onPress={flow.editEmail} />}
    >
      <CodeInput
        label={t('auth.code.label')}
        length={CODE_LENGTH}
        value={flow.code}
        onChange={flow.changeCode}
      />
      <ErrorNotice error={flow.verification.error} onRetry={flow.verifyCode} />
      <ErrorNotice error={flow.sending.error} />
      <Column gap="xs">
        <Button
          label={t('auth.code.submit')}
          isLoading={flow.verification.isPending}
          isDisabled={!isOnline || flow.code.length < CODE_LENGTH}
          onPress={() => flow.verifyCode()}
        />
        <Button
          label={
            resendInS > 0 ? t('auth.code.resendIn', { time: countdown }) : t('auth.code.resend')
          }
          variant="text"
          size="small"
          isLoading={flow.sending.isPending}
          isDisabled={!isOnline || resendInS > 0}
          onPress={flow.sendCode}
        />
      </Column>
    </AuthLayout>
  );
}
