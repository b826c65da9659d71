import { useTranslation } from 'react-i18next';
import { Badge } from '../common';

const TONES = {
  pending: 'warning',
  declined: 'danger',
  authorized: 'primary',
  captured: 'success',
  voided: 'neutral',
  refunded: 'neutral',
  failed: 'danger',
};

function getDisplayState(payment) {
  if (payment.has_failed_operation) return 'failed';
  const isFullyRefunded =
    payment.refunded_cents > 0 && payment.refunded_cents === payment.captured_cents;
  return isFullyRefunded ? 'refunded' : payment.state;
}

export default function PaymentStateBadge({ payment }) {
  const { t } = useTranslation('payments');
  const state = getDisplayState(payment);
  return <Badge tone={TONES[state]}>{t(`states.${state}`)}</Badge>;
}
