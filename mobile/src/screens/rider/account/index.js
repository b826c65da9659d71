import { useTranslation } from 'react-i18next';
import { HeroHeader, Notice, Screen } from '../../../components';
import { useProfileQuery } from '../../../hooks/profile';
import { LinksCard } from './components/LinksCard';
import { ProfileCard } from './components/ProfileCard';
import { SessionCard } from './components/SessionCard';
import { SettingsCard } from './components/SettingsCard';

export function AccountScreen() {
  const { t } = useTranslation();
  const { data: profile, refetch } = useProfileQuery();
  return (
    <Screen hero={<HeroHeader title={t('account.title')} />} onRefresh={refetch}>
      <ProfileCard profile={profile} />
      {profile.role === 'operator' ? (
        <Notice icon="computer" message={t('account.operatorNotice')} />
      ) : (
        <LinksCard profile={profile} />
      )}
      <SettingsCard profile={profile} />
      <SessionCard role={profile.role} />
    </Screen>
  );
}
