import { Banknote } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { useAction } from '../../hooks/useAction';
import { getPaymentReceiptUrl, retryPayment } from '../../services/paymentsApi';
import { formatDate, formatPrice, formatTime } from '../../utils/formatters';
import { Button, DataTable, DownloadButton, EmptyState } from '../common';
import PaymentStateBadge from './PaymentStateBadge';
import { getPaymentAmountCents } from './paymentAmount';

function PaymentPurpose({ payment }) {
  const { t } = useTranslation('payments');
  if (payment.plan) return t(`memberships:plans.${payment.plan}`);
  if (!payment.ride_id) return t(`purposes.${payment.purpose}`);
  return (
    <Link to={`/rides/${payment.ride_id}`} className="link whitespace-nowrap">
      {t('ride', { reference: payment.ride_reference })}
    </Link>
  );
}

function AmountCell({ payment }) {
  const { t } = useTranslation('payments');
  const amountCents = getPaymentAmountCents(payment);
  return (
    <>
      <p className="font-semibold">{formatPrice(amountCents)}</p>
      {payment.refunded_cents > 0 && (
        <p className="text-xs text-secondary">
          {t('refundedAmount', { cents: payment.refunded_cents })}
        </p>
      )}
    </>
  );
}

function ActionsCell({ payment, onRefund }) {
  const { t } = useTranslation('payments');
  const retry = useAction(retryPayment, { successMessage: t('failed.retried') });
  if (payment.has_failed_operation) {
    return (
      <Button size="small" isLoading={retry.isPending} onClick={() => retry.run(payment.id)}>
        {t('common:actions.retry')}
      </Button>
    );
  }
  return (
    payment.refundable_cents > 0 && (
      <Button size="small" variant="secondary" onClick={() => onRefund(payment)}>
        {t('refund.action')}
      </Button>
    )
  );
}

export default function PaymentTable({ query, filters, onRefund }) {
  const { t } = useTranslation('payments');
  const columns = [
    {
      title: t('columns.date'),
      className: 'whitespace-nowrap',
      render: (payment) => (
        <>
          <p>{formatDate(payment.created_at)}</p>
          <p className="text-xs text-secondary">{formatTime(payment.created_at)}</p>
        </>
      ),
    },
    {
      title: t('columns.customer'),
      render: (payment) => (
        <Link to={`/customers/${payment.user_id}`} className="link">
          {payment.customer_name || t('unnamedCustomer')}
        </Link>
      ),
    },
    {
      title: t('columns.purpose'),
      className: 'whitespace-nowrap',
      render: (payment) => (
        <>
          <PaymentPurpose payment={payment} />
          <p className="text-xs text-secondary">
            {payment.card_last4
              ? t('cardEnding', { last4: payment.card_last4 })
              : t(`sources.${payment.source}`)}
          </p>
        </>
      ),
    },
    {
      title: t('common:fields.status'),
      render: (payment) => <PaymentStateBadge payment={payment} />,
    },
    {
      title: t('columns.amount'),
      align: 'right',
      render: (payment) => <AmountCell payment={payment} />,
    },
    {
      title: t('columns.receipt'),
      render: ({ id, receipt_number }) =>
        receipt_number && (
          <DownloadButton
            variant="ghost"
            size="small"
            className="-ml-3"
            url={getPaymentReceiptUrl(id)}
            fileName={`reinette-${receipt_number}.pdf`}
          >
            {receipt_number}
          </DownloadButton>
        ),
    },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      render: (payment) => <ActionsCell payment={payment} onRefund={onRefund} />,
    },
  ];
  return (
    <DataTable
      label={t('title')}
      query={query}
      filters={filters}
      columns={columns}
      empty={<EmptyState icon={Banknote} title={t('empty.title')} message={t('empty.message')} />}
    />
  );
}
