import { useTranslation } from 'react-i18next';
import { ErrorNotice, Header, Screen, SkeletonCards, Text } from '../../../components';
import { BookingChildNotice } from '../../../components/booking/BookingChildNotice';
import { PendingBookingCard } from '../../../components/booking/PendingBookingCard';
import { UnavailableNotice } from '../../../components/booking/UnavailableNotice';
import { getPriceFootnote } from '../../../components/booking/getPriceFootnote';
import { requireDraftRoute } from '../../../components/booking/requireDraftRoute';
import { PayerPicker } from '../../../components/payments/PayerPicker';
import { PriceBreakdown } from '../../../components/rides/PriceBreakdown';
import { formatPrice } from '../../../i18n/format';
import { BookingFooter } from './components/BookingFooter';
import { BookingSummary } from './components/BookingSummary';
import { usePaymentConfirm } from './hooks/usePaymentConfirm';

/** Param: the `service` chosen on Ride options. */
function PaymentConfirm({ route }) {
  const { t } = useTranslation();
  const flow = usePaymentConfirm(route.params.service);
  const { quoteQuery, option } = flow;
  const quote = quoteQuery.data;

  return (
    <Screen
      header={<Header title={t('booking.confirm.title')} step={3} stepCount={3} />}
      footer={flow.hasEarlierBooking ? <PendingBookingCard /> : <BookingFooter flow={flow} />}
    >
      <BookingChildNotice />
      <ErrorNotice error={quoteQuery.error} onRetry={quoteQuery.refetch} />
      {quoteQuery.isLoading && <SkeletonCards count={2} />}
      {option && (
        <>
          {!option.available && <UnavailableNotice quote={quote} option={option} />}
          <BookingSummary quote={quote} option={option} isShared={flow.isShared} />
          <PayerPicker selection={flow.payerSelection} isDisabled={flow.isLocked} />
          <PriceBreakdown price={option.price} footnote={getPriceFootnote(option)} />
          {flow.isShared && (
            <Text variant="caption" color="textSecondary">
              {t('booking.confirm.sharedHold', { price: formatPrice(flow.amountCents) })}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('booking.confirm.cancellation')}
          </Text>
        </>
      )}
    </Screen>
  );
}

export const PaymentConfirmScreen = requireDraftRoute(PaymentConfirm);
