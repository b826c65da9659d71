import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { formatTime } from '../../utils/formatters';
import { Button, PhoneLink, RideStateBadge } from '../common';
import CancelRideDialog from '../rides/CancelRideDialog';
import { describeLoad } from './tripText';

export default function TripRides({ rides }) {
  const { t } = useTranslation('dispatch');
  const [rideToCancel, setRideToCancel] = useState(null);
  return (
    <>
      <ul aria-label={t('trip.rides')} className="flex flex-col gap-2">
        {rides.map((ride) => (
          <li key={ride.id} className="flex items-start gap-3 rounded-xl bg-page p-3">
            <span className="font-semibold tabular-nums">{formatTime(ride.planned_pickup_at)}</span>
            <div className="flex min-w-0 grow flex-col gap-0.5 wrap-anywhere">
              <p className="font-semibold">
                {ride.pickup_label} → {ride.dropoff_label}
              </p>
              <p>
                <Link to={`/rides/${ride.id}`} className="link">
                  {ride.reference}
                </Link>
                {` · ${ride.rider_name}`}
                {ride.is_child && ` (${t('child')})`}
                {ride.rider_phone && (
                  <>
                    {' · '}
                    <PhoneLink phone={ride.rider_phone} />
                  </>
                )}
              </p>
              <p className="text-secondary">{describeLoad(t, ride)}</p>
              {ride.note && <p className="text-secondary italic">{ride.note}</p>}
            </div>
            <div className="flex flex-col items-end gap-2">
              <RideStateBadge state={ride.state} />
              <Button variant="dangerOutline" size="small" onClick={() => setRideToCancel(ride)}>
                {t('trip.cancelRide')}
              </Button>
            </div>
          </li>
        ))}
      </ul>
      {rideToCancel && (
        <CancelRideDialog ride={rideToCancel} onClose={() => setRideToCancel(null)} />
      )}
    </>
  );
}
