import { useTranslation } from 'react-i18next';
import { EmptyState, Header, PagedList, Screen } from '../../../components';
import { RideCard } from '../../../components/rides/RideCard';
import { useChild } from '../../../hooks/family';
import { useRideList } from '../../../hooks/rides';

export function ChildRidesScreen({ route }) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const child = useChild(childId).data;
  const query = useRideList({ riderId: childId });
  const title = child ? t('family.rides.title', { name: child.name }) : t('family.rides.link');
  return (
    <Screen header={<Header title={title} />} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(ride) => <RideCard ride={ride} />}
        empty={
          <EmptyState
            icon="receipt-long"
            title={t('family.rides.emptyTitle')}
            message={t('family.rides.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
