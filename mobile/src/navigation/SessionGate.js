import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CenteredPage, EmptyState, QueryState } from '../components';
import { useAdapters } from '../hooks/adapters';
import { useProfileQuery } from '../hooks/profile';
import { useSession, useSessionActions } from '../hooks/session';
import { i18n } from '../i18n';
import { RootNavigator } from './RootNavigator';
import { useInvitationLink } from './useInvitationLink';

/** Mounts the navigator once the session and its profile are known. */
export function SessionGate() {
  const { crashReporter } = useAdapters();
  const { status } = useSession();
  const isRestoringCache = useIsRestoring();
  const profileQuery = useProfileQuery();
  const invitationLink = useInvitationLink();
  const profile = status === 'signedIn' ? profileQuery.data : undefined;

  useEffect(() => {
    crashReporter.setUserId(profile?.id ?? null);
  }, [crashReporter, profile?.id]);

  useEffect(() => {
    if (profile?.language) i18n.changeLanguage(profile.language);
  }, [profile?.language]);

  if (status === 'restoring' || isRestoringCache) return <CenteredPage />;
  if (status === 'unreadable') return <UnreadableSessionPage />;
  if (status === 'signedIn' && !profile) {
    return (
      <CenteredPage>
        <QueryState query={profileQuery} />
      </CenteredPage>
    );
  }
  return <RootNavigator key={profile?.id} profile={profile} invitationLink={invitationLink} />;
}

function UnreadableSessionPage() {
  const { t } = useTranslation();
  const { restoreSession } = useSessionActions();
  return (
    <CenteredPage>
      <EmptyState icon="lock" title={t('auth.locked.title')} message={t('auth.locked.message')}>
        <Button label={t('common.retry')} icon="refresh" onPress={restoreSession} />
      </EmptyState>
    </CenteredPage>
  );
}
