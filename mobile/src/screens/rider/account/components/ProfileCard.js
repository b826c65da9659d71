import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Column, IconButton, Row, Text } from '../../../../components';
import { isAdultCustomer } from '../../../../utils/roles';

export function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row>
        <Avatar name={profile.name} size={52} />
        <Column isFlexible>
          <Text variant="h4">{profile.name}</Text>
          {profile.email && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {profile.email}
            </Text>
          )}
          {!isAdultCustomer(profile.role) && (
            <Row>
              <Badge tone="info" label={t(`account.roles.${profile.role}`)} />
            </Row>
          )}
        </Column>
        {profile.role !== 'child' && (
          <IconButton
            icon="edit"
            variant="tinted"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </Row>
    </Card>
  );
}
