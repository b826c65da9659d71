import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';

export function BookButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('rides.book')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Home')}
    />
  );
}
