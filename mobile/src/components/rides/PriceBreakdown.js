import { useTranslation } from 'react-i18next';
import { formatPrice } from '../../i18n/format';
import { createStyles } from '../../styles/theme';
import { Card, Column, Divider, Row } from '../Layout';
import { Text } from '../Text';

/** `price` is the API's `PriceResponse`. `footnote` goes under the total. */
export function PriceBreakdown({ price, footnote }) {
  const { t } = useTranslation();
  const discounts = [
    [t('booking.price.memberDiscount'), price.member_discount_cents],
    [t('booking.price.sharedDiscount'), price.shared_discount_cents],
  ].filter(([, amountCents]) => amountCents > 0);
  return (
    <Card gap="xs">
      <PriceRow label={t('booking.price.base')} amountCents={price.base_cents} />
      {discounts.map(([label, amountCents]) => (
        <PriceRow key={label} label={label} amountCents={-amountCents} color="success" />
      ))}
      <Column gap="sm" style={useStyles().total}>
        <Divider />
        <Row accessible justify="space-between" testID="price-total">
          <Text variant="h4">{t('booking.price.total')}</Text>
          <Text variant="h3" color="accent">
            {formatPrice(price.total_cents)}
          </Text>
        </Row>
      </Column>
      {Boolean(footnote) && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

function PriceRow({ label, amountCents, color }) {
  return (
    <Row accessible>
      <Column isFlexible>
        <Text variant="small" color={color}>
          {label}
        </Text>
      </Column>
      <Text variant="small" color={color}>
        {formatPrice(amountCents)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ total: { paddingTop: spacing.xs } }));
