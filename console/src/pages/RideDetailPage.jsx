import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router-dom';
import { DetailState } from '../components/common';
import { BaseMap, MapRoute } from '../components/map';
import RideHeader from '../components/rides/RideHeader';
import RidePaymentsCard from '../components/rides/RidePaymentsCard';
import RidePeopleCard from '../components/rides/RidePeopleCard';
import RideTimeline from '../components/rides/RideTimeline';
import RideTripCard from '../components/rides/RideTripCard';
import UnpaidRideNotice from '../components/rides/UnpaidRideNotice';
import { useRide } from '../hooks/useRides';

export default function RideDetailPage() {
  const { t } = useTranslation('rides');
  const query = useRide(useParams().rideId);
  const back = { to: '/rides', label: t('backToList') };
  return (
    <DetailState query={query} title={t('pendingTitle')} back={back}>
      {(ride) => (
        <>
          <RideHeader ride={ride} back={back} />
          {ride.state === 'requested' && <UnpaidRideNotice ride={ride} />}
          <div className="grid gap-4 md:grid-cols-2">
            <RideTripCard ride={ride} />
            <BaseMap label={t('mapLabel')} focus={ride.route_line} className="min-h-80">
              <MapRoute coordinates={ride.route_line} />
            </BaseMap>
          </div>
          <div className="grid gap-4 md:grid-cols-2 xl:grid-cols-3">
            <RidePeopleCard ride={ride} />
            <RidePaymentsCard ride={ride} />
            <RideTimeline events={ride.events} />
          </div>
        </>
      )}
    </DetailState>
  );
}
