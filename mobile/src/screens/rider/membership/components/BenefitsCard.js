import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, IconBadge, Row, Text } from '../../../../components';
import { formatPrice } from '../../../../i18n/format';

function Benefit({ icon, tone, title, message, children }) {
  return (
    <Row>
      <IconBadge icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** What someone without a current plan gets by joining. */
export function BenefitsCard({ status }) {
  const { t } = useTranslation();
  const giftStatus = status.gift_status;
  return (
    <Card>
      <Benefit
        icon="sell"
        title={t('money.membership.benefits.discountTitle')}
        message={t('money.membership.benefits.discountMessage')}
      />
      <Benefit
        icon="redeem"
        tone="warning"
        title={t('money.membership.gift.title')}
        message={t('money.membership.benefits.giftMessage')}
      >
        {giftStatus && <Badge label={t(`money.membership.gift.${giftStatus}`)} />}
      </Benefit>
      {status.saved_cents > 0 && (
        <Benefit
          icon="savings"
          tone="success"
          title={formatPrice(status.saved_cents)}
          message={t('money.membership.saved')}
        />
      )}
    </Card>
  );
}
