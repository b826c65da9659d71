import { useTranslation } from 'react-i18next';
import { Notice } from '../common';
import { FormDialog } from '../forms';
import CallerField from './CallerField';
import QuotePanel from './QuotePanel';
import TripFields from './TripFields';
import { needsTransportNumber } from './bookingForm';
import { useCallerBooking } from './useCallerBooking';

export default function CallerBookingDialog({ initialCustomer, onClose }) {
  const { t } = useTranslation('booking');
  const booking = useCallerBooking(initialCustomer);
  const { option, isOutcomeUnknown } = booking;

  function getSubmitLabel() {
    if (isOutcomeUnknown) return t('common:actions.retry');
    return option ? t('submitAmount', { cents: option.price.private_total_cents }) : t('submit');
  }

  return (
    <FormDialog
      title={t('title')}
      size="large"
      form={booking.form}
      submitLabel={getSubmitLabel()}
      isSubmitDisabled={!booking.canSubmit}
      onSubmit={booking.submitBooking}
      onClose={onClose}
    >
      {isOutcomeUnknown && <Notice tone="warning">{t('outcomeUnknown')}</Notice>}
      <div inert={isOutcomeUnknown} className="grid gap-6 inert:opacity-50 md:grid-cols-[4fr_3fr]">
        <div className="flex min-w-0 flex-col gap-3">
          <CallerField />
          <TripFields
            isScheduled={booking.values.timing === 'later'}
            hasTransportNumber={needsTransportNumber(option)}
          />
        </div>
        <div className="flex min-w-0 flex-col gap-3 rounded-xl bg-page p-4">
          <QuotePanel booking={booking} />
        </div>
      </div>
    </FormDialog>
  );
}
