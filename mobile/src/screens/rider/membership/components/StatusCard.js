import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  Divider,
  IconBadge,
  ListRow,
  Row,
  Text,
} from '../../../../components';
import { formatLongDate, formatPrice } from '../../../../i18n/format';
import { ReceiptRow } from './ReceiptRow';

const GIFT_TONES = { pending: 'warning', sent: 'success' };

function PlanSummary({ membership, isActive }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconBadge icon="star" size={48} />
      <Column isFlexible gap="xs">
        <Row gap="sm" canWrap justify="space-between">
          <Text variant="h4" role="heading">
            {t(`money.membership.plans.${membership.plan}`)}
          </Text>
          <Badge
            tone={isActive ? 'success' : 'info'}
            icon={isActive ? 'check-circle' : 'schedule'}
            label={t(isActive ? 'money.membership.active' : 'money.membership.upcoming')}
          />
        </Row>
        <Text variant="small" color="textSecondary">
          {t(isActive ? 'money.membership.validUntil' : 'money.membership.period', {
            starts: formatLongDate(membership.starts),
            ends: formatLongDate(membership.ends),
          })}
        </Text>
      </Column>
    </Row>
  );
}

/** The current plan of a member, and what it has brought. */
export function StatusCard({ status }) {
  const { t } = useTranslation();
  const { active, upcoming, gift_status: giftStatus } = status;
  const dayCount = status.remaining_day_count;
  return (
    <Card gap="sm">
      <Column gap="md">
        {active && <PlanSummary membership={active} isActive />}
        {upcoming && <PlanSummary membership={upcoming} isActive={false} />}
        <Divider />
      </Column>
      <ListRow icon="sell" title={t('money.membership.discount')}>
        <Text variant="bodyStrong" color="accent">
          {t('money.membership.percentage', { value: (active ?? upcoming).discount_pct })}
        </Text>
      </ListRow>
      {active && (
        <ListRow icon="event" title={t('money.membership.timeLeft')}>
          <Text variant="bodyStrong">
            {dayCount === 0
              ? t('money.membership.lastDay')
              : t('money.membership.days', { count: dayCount })}
          </Text>
        </ListRow>
      )}
      <ListRow icon="savings" title={t('money.membership.saved')}>
        <Text variant="bodyStrong" color="success">
          {formatPrice(status.saved_cents)}
        </Text>
      </ListRow>
      {giftStatus && (
        <ListRow icon="redeem" title={t('money.membership.gift.title')}>
          <Badge tone={GIFT_TONES[giftStatus]} label={t(`money.membership.gift.${giftStatus}`)} />
        </ListRow>
      )}
      <ReceiptRow membership={active ?? upcoming} />
    </Card>
  );
}
