import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { ProfileForm } from '../../../components/ProfileForm';
import { useSignOut } from '../../../hooks/session';
import { AuthLayout } from '../AuthLayout';

export function CompleteProfileScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <AuthLayout
      title={t('auth.profile.title')}
      intro={t('auth.profile.intro')}
      footer={
        <Button
          label={t('auth.signOut')}
          variant="text"
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
    >
      <ProfileForm submitLabel={t('auth.profile.submit')} />
    </AuthLayout>
  );
}
