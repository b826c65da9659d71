import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import { useIsOnline } from '../../../hooks/connectivity';

export function NoTrips({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasVehicle = query.data.vehicle !== null;
  return (
    <EmptyState
      icon="airport-shuttle"
      title={t(hasVehicle ? 'driver.empty.title' : 'driver.empty.noVehicleTitle')}
      message={t(hasVehicle ? 'driver.empty.message' : 'driver.empty.noVehicleMessage')}
    >
      <Button
        label={t('driver.empty.refresh')}
        icon="refresh"
        variant="outline"
        isLoading={query.isFetching}
        isDisabled={!isOnline}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
