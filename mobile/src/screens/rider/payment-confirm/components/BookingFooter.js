import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Text } from '../../../../components';
import { useProfile } from '../../../../hooks/profile';
import { formatPrice, formatTime } from '../../../../i18n/format';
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
      <RefusalNotice error={booking.error} option={flow.option} amountCents={amountCents} />
      {flow.isShared && (
        <FallbackConsent
          amountCents={amountCents}
          isChecked={flow.acceptsFallback}
          isMissing={flow.isConsentMissing}
          onToggle={flow.toggleConsent}
        />
      )}
      {flow.payerSelection.canAddCard && !flow.payerSelection.payer && (
        <Text variant="small" color="textSecondary" align="center">
          {t('booking.confirm.choosePayer')}
        </Text>
      )}
      <Button
        label={t(flow.isShared ? 'booking.confirm.bookUpTo' : 'booking.confirm.book', {
          price: formatPrice(amountCents),
        })}
        icon="lock"
        isLoading={booking.isPending}
        isDisabled={!flow.canBook && !booking.isPending}
        onPress={flow.bookRide}
      />
    </>
  );
}

function RefusalNotice({ error, option, amountCents }) {
  const { t } = useTranslation();
  const { role, credit_cents: creditCents } = useProfile();
  if (error?.code === 'no_vehicle_available') {
    // Without a new pickup time, `UnavailableNotice` reports the refusal and the alternatives.
    if (!option.available) return null;
    const time = formatTime(option.pickup_at);
    return <Notice tone="warning" message={t('booking.confirm.newPickupTime', { time })} />;
  }
  if (error?.code === 'credit_low' && role === 'child') {
    if (creditCents >= amountCents) {
      return <Notice tone="success" message={t('booking.confirm.creditAdded')} />;
    }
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
