import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, Row, Text } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { formatPrice, formatShortDate } from '../../../../i18n/format';

/** `isCovered`: a current membership overlaps the dates of `plan`, so it cannot be bought. */
export function PlanCard({ plan, isCovered, onChoose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Card>
      <Column gap="xs">
        <Row canWrap justify="space-between">
          <Text variant="h4" role="heading">
            {t(`money.membership.plans.${plan.code}`)}
          </Text>
          <Text variant="h3">{formatPrice(plan.price_cents)}</Text>
        </Row>
        <Row gap="xs" canWrap justify="space-between">
          <Text variant="small" color="textSecondary">
            {`${formatShortDate(plan.starts)} – ${formatShortDate(plan.ends)}`}
          </Text>
          <Badge tone="success" label={t('money.membership.offer', { value: plan.discount_pct })} />
        </Row>
      </Column>
      {!isCovered && (
        <Button
          label={t(`money.membership.choose.${plan.code}`)}
          variant={plan.code === 'month' ? 'primary' : 'outline'}
          isDisabled={!isOnline}
          onPress={() => onChoose(plan.code)}
        />
      )}
    </Card>
  );
}
