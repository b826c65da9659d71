import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useServerTime';
import { formatDate, formatNumber, formatPrice } from '../../utils/formatters';
import { Badge, Button, Card, DescriptionList } from '../common';

const SALE_TONES = { onSale: 'success', offSale: 'neutral', ended: 'warning' };

function getSaleState(plan, today) {
  if (plan.ends && plan.ends < today) return 'ended';
  return plan.is_on_sale ? 'onSale' : 'offSale';
}

export default function PlanCard({ plan, onEdit }) {
  const { t } = useTranslation('memberships');
  const saleState = getSaleState(plan, useToday());
  const name = t(`plans.${plan.code}`);
  const validity = plan.starts
    ? `${formatDate(plan.starts)} – ${formatDate(plan.ends)}`
    : t('monthValidity');
  return (
    <Card
      title={name}
      actions={
        <>
          <Badge tone={SALE_TONES[saleState]}>{t(`saleStates.${saleState}`)}</Badge>
          <Button
            variant="secondary"
            size="small"
            icon={Pencil}
            aria-label={t('edit.label', { name })}
            onClick={() => onEdit(plan)}
          >
            {t('common:actions.edit')}
          </Button>
        </>
      }
    >
      <DescriptionList
        items={[
          [t('fields.price'), formatPrice(plan.price_cents)],
          [t('fields.discount'), t('percentage', { value: plan.discount_pct })],
          [t('fields.validity'), validity],
          [t('fields.activeMembers'), formatNumber(plan.active_member_count)],
        ]}
      />
    </Card>
  );
}
