import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';
import CodeForm from '../components/sign-in/CodeForm';
import EmailForm from '../components/sign-in/EmailForm';
import SignInLayout from '../components/sign-in/SignInLayout';

export default function SignInPage() {
  const { t } = useTranslation('signIn');
  const [email, setEmail] = useState(null);
  return (
    <SignInLayout>
      <PageHeader title={t('title')} />
      {email ? (
        <CodeForm email={email} onChangeEmail={() => setEmail(null)} />
      ) : (
        <EmailForm onSent={setEmail} />
      )}
    </SignInLayout>
  );
}
