import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCustomer } from '../../hooks/useCustomers';
import { payRide } from '../../services/ridesApi';
import { formatTime } from '../../utils/formatters';
import { Button, Notice } from '../common';
import AdjustCreditButton from '../customers/AdjustCreditButton';

export default function UnpaidRideNotice({ ride }) {
  const { t } = useTranslation('rides');
  const { data: customer } = useCustomer(ride.rider.id);
  const payment = useAction(async (method) => {
    const { payment_status } = await payRide(ride.id, method);
    if (payment_status === 'declined') throw new Error(t('unpaid.declinedAgain'));
  });
  const time = formatTime(ride.payment_due_at);
  if (ride.payment_status !== 'declined')
    return <Notice tone="warning">{t('unpaid.pending', { time })}</Notice>;

  function renderPayButton(method, label) {
    return (
      <Button size="small" disabled={payment.isPending} onClick={() => payment.run(method)}>
        {label}
      </Button>
    );
  }

  return (
    <Notice tone="warning">
      {t('unpaid.declined', { time })}
      {customer && (
        <div className="mt-2 flex flex-wrap gap-2">
          {renderPayButton('credit', t('unpaid.payFromCredit', { cents: customer.credit_cents }))}
          {customer.saved_card && renderPayButton('saved_card', t('unpaid.retryCard'))}
          <AdjustCreditButton customer={customer} size="small" />
        </div>
      )}
    </Notice>
  );
}
