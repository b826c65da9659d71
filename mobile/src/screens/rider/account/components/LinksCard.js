import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Text } from '../../../../components';
import { useUnreadCount } from '../../../../hooks/inbox';
import { formatPrice } from '../../../../i18n/format';
import { isAdultCustomer } from '../../../../utils/roles';

export function LinksCard({ profile }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <Card gap="xs">
      {profile.role !== 'driver' && (
        <ListRow
          icon="account-balance-wallet"
          title={t('account.wallet')}
          onPress={() => navigate('Wallet')}
        >
          <Text variant="bodyStrong">{formatPrice(profile.credit_cents)}</Text>
        </ListRow>
      )}
      {isAdultCustomer(profile.role) && (
        <ListRow
          icon="credit-card"
          title={t('account.paymentMethods')}
          onPress={() => navigate('PaymentMethods')}
        />
      )}
      {profile.role !== 'child' && (
        <ListRow icon="sms" title={t('account.messages')} onPress={() => navigate('Inbox')}>
          {unreadCount > 0 && (
            <Badge tone="info" label={t('account.unread', { count: unreadCount })} />
          )}
        </ListRow>
      )}
      <ListRow
        icon="support-agent"
        title={t('account.support')}
        subtitle={t('account.supportHint')}
        onPress={() => navigate('Support')}
      />
    </Card>
  );
}
