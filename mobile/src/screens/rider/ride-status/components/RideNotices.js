import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { formatDuration, formatPrice, formatTime } from '../../../../i18n/format';

const PRICE_NOTICE_STATES = ['confirmed', 'assigned'];
const SHARING_APPEARANCES = {
  private: { tone: 'success', icon: 'check-circle' },
  searching: { tone: 'info', icon: 'person-search' },
  grouped: { tone: 'success', icon: 'group' },
  fallback: { tone: 'neutral', icon: 'person' },
};

export function RideNotices({ ride, tracking }) {
  return (
    <>
      <TrackingNotice tracking={tracking} />
      {PRICE_NOTICE_STATES.includes(ride.state) && <PriceNotice ride={ride} />}
      <EndingNotice ride={ride} />
    </>
  );
}

function TrackingNotice({ tracking: { isDelayed, isServingOtherTrip, ageS } }) {
  const { t } = useTranslation();
  if (isDelayed) {
    return (
      <Notice
        tone="warning"
        icon="location-searching"
        title={t('rideStatus.tracking.delayed')}
        message={t('rideStatus.tracking.lastUpdate', { duration: formatDuration(ageS) })}
      />
    );
  }
  if (!isServingOtherTrip) return null;
  return <Notice tone="neutral" icon="schedule" message={t('rideStatus.tracking.otherTrip')} />;
}

function PriceNotice({ ride }) {
  const { t } = useTranslation();
  const status = ride.sharing_status;
  if (status === 'private' && ride.state !== 'confirmed') return null;
  const values = {
    price: formatPrice(ride.price_cents),
    sharedPrice: ride.price_if_shared_cents && formatPrice(ride.price_if_shared_cents),
    time: ride.fallback_at && formatTime(ride.fallback_at),
  };
  return (
    <Notice
      {...SHARING_APPEARANCES[status]}
      title={t(`rideStatus.sharing.${status}.title`, values)}
      message={t(`rideStatus.sharing.${status}.message`, values)}
    />
  );
}

function EndingNotice({ ride }) {
  const { t } = useTranslation();
  if (ride.state === 'no_show') {
    return <Notice tone="warning" message={t('rideStatus.ending.noShow')} />;
  }
  if (ride.cancellation_cause === 'unpaid') {
    return <Notice tone="warning" message={t('rideStatus.ending.unpaid')} />;
  }
  if (ride.cancellation_cause !== 'operator') return null;
  return (
    <Notice
      tone="warning"
      title={t('rideStatus.ending.operator')}
      message={ride.cancellation_reason}
    />
  );
}
