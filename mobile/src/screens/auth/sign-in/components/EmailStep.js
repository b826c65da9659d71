import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, TextField } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { AuthLayout } from '../../AuthLayout';

export function EmailStep({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEmailInvalid = flow.sending.error?.code === 'invalid_request';
  return (
    <AuthLayout
      title={t('auth.email.title')}
      intro={t('auth.email.intro')}
      footer={
        <Button
          label={t('auth.childSignIn')}
          variant="text"
          onPress={() => navigation.navigate('ChildSignIn')}
        />
      }
    >
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        error={isEmailInvalid ? t('auth.email.invalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={flow.email}
        onChangeText={flow.setEmail}
        onSubmitEditing={flow.sendCode}
      />
      {!isEmailInvalid && <ErrorNotice error={flow.sending.error} onRetry={flow.sendCode} />}
      <Button
        label={t('auth.email.submit')}
        isLoading={flow.sending.isPending}
        isDisabled={!isOnline}
        onPress={flow.sendCode}
      />
    </AuthLayout>
  );
}
