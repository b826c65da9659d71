import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice } from '../../../../components';
import { useProfile } from '../../../../hooks/profile';
import { formatPrice } from '../../../../i18n/format';
import { getErrorMessage } from '../../../../services/apiError';
import { FallbackConsent } from './FallbackConsent';

export function BookingFooter({ flow }) {
  const { t } = useTranslation();
  const { booking, amountCents } = flow;

  if (flow.isUnresolved) {
    return (
      <>
        <Notice
          tone="danger"
          title={getErrorMessage(booking.error)}
          message={t('booking.confirm.retryIsSafe')}
        />
        <Button
          label={t('common.retry')}
          icon="refresh"
          isDisabled={!flow.canRetry}
          onPress={flow.retryBooking}
        />
      </>
    );
  }
  if (!flow.option) return <Button label={t('common.continue')} isDisabled />;
  return (
    <>
      <RefusalNotice error={booking.error} />
      {flow.isShared && (
        <FallbackConsent
          amountCents={amountCents}
          isChecked={flow.acceptsFallback}
          isMissing={flow.isConsentMissing}
          onToggle={flow.toggleConsent}
        />
      )}
      <Button
        label={t('booking.confirm.book', { price: formatPrice(amountCents) })}
        icon="lock"
        isLoading={booking.isPending}
        isDisabled={!flow.canBook && !booking.isPending}
        onPress={flow.bookRide}
      />
    </>
  );
}

function RefusalNotice({ error }) {
  const { t } = useTranslation();
  const isChild = useProfile().role === 'child';
  // The reloaded quote reports this refusal, together with the alternative times.
  if (error?.code === 'no_vehicle_available') return null;
  if (error?.code === 'credit_low' && isChild) {
    return (
      <Notice
        tone="danger"
        title={getErrorMessage(error)}
        message={t('booking.confirm.parentNotified')}
      />
    );
  }
  return <ErrorNotice error={error} />;
}
