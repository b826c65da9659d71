import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { formatDateTime, formatPrice } from '../../utils/formatters';
import { Card, DescriptionList } from '../common';
import PaymentStateBadge from '../payments/PaymentStateBadge';
import { getPaymentAmountCents } from '../payments/paymentAmount';

function PaymentItem({ payment }) {
  const { t } = useTranslation('rides');
  const source = payment.source === 'credit' ? t('payments.credit') : t('payments.card');
  const amountCents = getPaymentAmountCents(payment);
  return (
    <li className="rounded-lg bg-page p-3">
      <div className="flex justify-between gap-3 font-semibold">
        <span>{payment.card_last4 ? `${source} •••• ${payment.card_last4}` : source}</span>
        <span>{formatPrice(amountCents)}</span>
      </div>
      <div className="mt-1 flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <span className="text-xs text-secondary">{formatDateTime(payment.created_at)}</span>
        <PaymentStateBadge payment={payment} />
      </div>
      {payment.refunded_cents > 0 && (
        <p className="mt-1 text-xs text-secondary">
          {t('payments.refunded', { cents: payment.refunded_cents })}
        </p>
      )}
    </li>
  );
}

export default function RidePaymentsCard({ ride }) {
  const { t } = useTranslation('rides');
  const { price } = ride;
  const formatDiscount = (cents) => cents > 0 && `−${formatPrice(cents)}`;
  const items = [
    [t('payments.base'), formatPrice(price.base_cents)],
    [t('payments.memberDiscount'), formatDiscount(price.member_discount_cents)],
    [t('payments.sharedDiscount'), formatDiscount(price.shared_discount_cents)],
    [t('payments.total'), formatPrice(price.total_cents)],
    [
      t('payments.fee'),
      ['cancelled', 'no_show'].includes(ride.state) && formatPrice(ride.fee_cents),
    ],
  ];
  const paymentsLink = (
    <Link to={`/payments?q=${ride.reference}`} className="link">
      {t('payments.manage')}
    </Link>
  );
  return (
    <Card title={t('payments.title')} actions={paymentsLink}>
      <DescriptionList items={items} />
      <ul className="mt-3 space-y-2">
        {ride.payments.map((payment) => (
          <PaymentItem key={payment.id} payment={payment} />
        ))}
      </ul>
    </Card>
  );
}
