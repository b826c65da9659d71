import { useTranslation } from 'react-i18next';
import { Header, QueryState, Screen } from '../../../components';
import { useRide } from '../../../hooks/rides';
import { RideOverview } from './components/RideOverview';

export function RideStatusScreen({ route }) {
  const { t } = useTranslation();
  const rideQuery = useRide(route.params.rideId);
  if (rideQuery.data) return <RideOverview key={rideQuery.data.id} ride={rideQuery.data} />;
  return (
    <Screen header={<Header title={t('rideStatus.title')} />}>
      <QueryState query={rideQuery} />
    </Screen>
  );
}
