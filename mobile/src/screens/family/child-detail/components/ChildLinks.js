import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '../../../../components';

export function ChildLinks({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (name) => navigation.navigate(name, { childId: child.id });
  return (
    <Card gap="xs">
      <ListRow
        icon="receipt-long"
        title={t('family.rides.link')}
        onPress={() => openScreen('ChildRides')}
      />
      <Divider />
      <ListRow
        icon="card-membership"
        title={t('family.membership')}
        onPress={() => openScreen('ChildMembership')}
      />
    </Card>
  );
}
