import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeInput, ErrorNotice } from '../../../components';
import { useIsOnline } from '../../../hooks/connectivity';
import { usePairDevice } from '../../../hooks/family';
import { AuthLayout } from '../AuthLayout';

const CODE_LENGTH = 8;
const SEPARATORS = /[^A-Z0-9]/g;

export function ChildSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pairing = usePairDevice();
  const [code, setCode] = useState('');

  function changeCode(enteredCode) {
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) pairing.mutate(enteredCode);
  }

  return (
    <AuthLayout
      title={t('family.signIn.title')}
      intro={t('family.signIn.intro')}
      footer={
        <Button
          label={t('family.signIn.useEmail')}
          variant="text"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <CodeInput
        label={t('family.signIn.label')}
        length={CODE_LENGTH}
        ignoredPattern={SEPARATORS}
        inputMode="text"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={code}
        onChange={changeCode}
      />
      <ErrorNotice error={pairing.error} onRetry={() => pairing.mutate(code)} />
      <Button
        label={t('family.signIn.submit')}
        isLoading={pairing.isPending}
        isDisabled={!isOnline || code.length < CODE_LENGTH}
        onPress={() => pairing.mutate(code)}
      />
    </AuthLayout>
  );
}
