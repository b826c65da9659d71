import { useTranslation } from 'react-i18next';
import { Card, Header, Screen, Text, useToast } from '../../../components';
import { ProfileForm } from '../../../components/ProfileForm';
import { useProfile } from '../../../hooks/profile';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useProfile();
  const showToast = useToast();

  function handleSaved() {
    showToast(t('account.saved'));
    navigation.goBack();
  }

  return (
    <Screen header={<Header title={t('account.editProfile')} />}>
      <Card gap="lg">
        <ProfileForm submitLabel={t('common.save')} onSaved={handleSaved} />
      </Card>
      <Text variant="small" color="textSecondary" align="center">
        {t('account.emailHint', { email })}
      </Text>
    </Screen>
  );
}
