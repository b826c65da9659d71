import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Header, QueryState, Screen } from '../../../components';
import { PayerPicker } from '../../../components/payments/PayerPicker';
import { RideCard } from '../../../components/rides/RideCard';
import { formatPrice } from '../../../i18n/format';
import { PaymentStatusNotice } from './components/PaymentStatusNotice';
import { useRidePayment } from './hooks/useRidePayment';

/** Pays for the `requested` ride in the param `rideId`, after a decline. */
export function RidePaymentScreen({ route }) {
  const { t } = useTranslation();
  const flow = useRidePayment(route.params.rideId);
  const { ride, payment } = flow;
  const footer = flow.isPayable && (
    <>
      <ErrorNotice error={payment.error} onRetry={flow.retryPayment} />
      <Button
        label={t('booking.payment.pay', { price: formatPrice(flow.amountCents) })}
        icon="lock"
        isLoading={payment.isPending}
        isDisabled={!flow.canPay}
        onPress={flow.payForRide}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('booking.payment.title')} />} footer={footer || null}>
      <QueryState query={flow.rideQuery}>
        {() => (
          <>
            <PaymentStatusNotice ride={ride} isDeclinedAgain={payment.isSuccess} />
            <RideCard ride={ride} />
            {flow.isPayable && (
              <PayerPicker selection={flow.payerSelection} isDisabled={payment.isPending} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
