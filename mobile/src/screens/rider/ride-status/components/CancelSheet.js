import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components';
import { useCancelRide } from '../../../../hooks/rideStatus';
import { formatPrice } from '../../../../i18n/format';

/** The parent unmounts it once the ride can no longer be cancelled, after a success included. */
export function CancelSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const cancellation = useCancelRide(ride);
  const variant = ride.cancellation_fee_cents > 0 ? 'paid' : 'free';
  const fee = formatPrice(ride.cancellation_fee_cents);
  return (
    <ConfirmSheet
      isOpen
      title={t('rideStatus.cancel.title')}
      message={t(`rideStatus.cancel.${variant}.message`, { fee })}
      confirmLabel={t(`rideStatus.cancel.${variant}.confirm`, { fee })}
      dismissLabel={t('rideStatus.cancel.keep')}
      mutation={cancellation}
      onConfirm={cancellation.mutate}
      onClose={onClose}
    />
  );
}
