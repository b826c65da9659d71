import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconBadge, Row, Text, Touchable } from '../../../../components';
import { formatDateTime, formatPrice } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

const ICONS = {
  topup: 'add-card',
  topup_refund: 'credit-card',
  ride: 'airport-shuttle',
  plan: 'card-membership',
  refund: 'undo',
  adjustment: 'storefront',
  transfer: 'family-restroom',
};

export function CreditEntryRow({ entry, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isCredit = entry.amount_cents > 0;
  const detail = entry.dropoff_label
    ? t('money.wallet.rideTo', { location: entry.dropoff_label })
    : entry.reason;
  const content = (
    <Card style={styles.card}>
      <Row>
        <IconBadge icon={ICONS[entry.kind]} tone={isCredit ? 'success' : 'info'} />
        <Column isFlexible>
          <Text variant="smallStrong">{t(`money.wallet.kinds.${entry.kind}`)}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
          <Text variant="caption" color="textSecondary">
            {formatDateTime(entry.created_at, now)}
          </Text>
        </Column>
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : ''}${formatPrice(entry.amount_cents)}`}
        </Text>
      </Row>
    </Card>
  );
  if (!entry.ride_id) return content;
  return (
    <Touchable onPress={() => navigation.navigate('RideStatus', { rideId: entry.ride_id })}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { paddingVertical: spacing.md } }));
