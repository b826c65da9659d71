import { useQueryClient } from '@tanstack/react-query';
import { Lock } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useSignOut, useToken } from '../../hooks/useSession';
import SignInPage from '../../pages/SignInPage';
import { Button, EmptyState, QueryState, Skeleton } from '../common';
import SignInLayout from '../sign-in/SignInLayout';

function NotOperatorState() {
  const { t } = useTranslation('signIn');
  const signOut = useSignOut();
  return (
    <EmptyState
      icon={Lock}
      tone="warning"
      title={t('notOperatorTitle')}
      message={t('notOperatorMessage')}
    >
      <Button isLoading={signOut.isPending} onClick={() => signOut.mutate()}>
        {t('common:layout.signOut')}
      </Button>
    </EmptyState>
  );
}

function OperatorGate({ children }) {
  const profile = useProfile();
  if (profile.data?.role === 'operator') return children;
  if (profile.isPending) return <Skeleton className="p-6" />;
  return (
    <SignInLayout>
      <QueryState query={profile}>{() => <NotOperatorState />}</QueryState>
    </SignInLayout>
  );
}

/** Shows the sign-in form in place of `children`, so that the requested URL survives sign-in. */
export default function SessionGate({ children }) {
  const token = useToken();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!token) queryClient.clear();
  }, [queryClient, token]);
  return token ? <OperatorGate>{children}</OperatorGate> : <SignInPage />;
}
