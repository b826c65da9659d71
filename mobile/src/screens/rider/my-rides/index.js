import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, PagedList, Row, Screen, TabHeader } from '../../../components';
import { RideCard } from '../../../components/rides/RideCard';
import { useRideList } from '../../../hooks/rides';
import { BookButton } from './components/BookButton';
import { RideActions } from './components/RideActions';

export function MyRidesScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  const upcoming = useRideList({ period: 'upcoming' });
  const past = useRideList({ period: 'past' });
  const query = period === 'upcoming' ? upcoming : past;
  const hasAnyRide = upcoming.data?.length > 0 || past.data?.length > 0;
  const emptyKey = `rides.empty.${hasAnyRide ? period : 'none'}`;
  const upcomingCount = upcoming.data?.length
    ? ` · ${upcoming.data.length}${upcoming.hasNextPage ? '+' : ''}`
    : '';

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('rides.title')}>
          <Row gap="sm" role="radiogroup" aria-label={t('rides.title')}>
            <Chip
              label={t('rides.upcoming') + upcomingCount}
              isSelected={period === 'upcoming'}
              onPress={() => setPeriod('upcoming')}
            />
            <Chip
              label={t('rides.past')}
              isSelected={period === 'past'}
              onPress={() => setPeriod('past')}
            />
          </Row>
        </TabHeader>
      }
    >
      <PagedList
        key={period}
        query={query}
        renderItem={(ride) => (
          <RideCard ride={ride}>
            <RideActions ride={ride} />
          </RideCard>
        )}
        empty={
          <EmptyState icon="airport-shuttle" title={t(emptyKey)} message={t(`${emptyKey}Message`)}>
            <BookButton />
          </EmptyState>
        }
        footer={period === 'upcoming' && upcoming.data?.length > 0 && <BookButton />}
      />
    </Screen>
  );
}
