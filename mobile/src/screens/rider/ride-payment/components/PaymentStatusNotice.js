import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { formatTime } from '../../../../i18n/format';

export function PaymentStatusNotice({ ride, isDeclinedAgain }) {
  const { t } = useTranslation();
  if (ride.state !== 'requested') return null;
  if (ride.payment_status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="hourglass-top"
        title={t('booking.payment.pendingTitle')}
        message={t('booking.payment.pendingMessage')}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      icon="credit-card-off"
      title={t(`booking.payment.${isDeclinedAgain ? 'declinedAgainTitle' : 'declinedTitle'}`)}
      message={t('booking.payment.declinedMessage', { time: formatTime(ride.payment_due_at) })}
    />
  );
}
