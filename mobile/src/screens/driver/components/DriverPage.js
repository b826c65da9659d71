import { HeroHeader, QueryState, Row, Screen } from '../../../components';
import { useDriverTrips } from '../../../hooks/driver';
import { DriverNotices } from './DriverNotices';
import { PendingBadge } from './PendingBadge';

/** The frame of a driver's list screens. It renders `children({ query, trips })` once loaded. */
export function DriverPage({ title, children }) {
  const { query, trips } = useDriverTrips();
  const vehicle = query.data?.vehicle;
  const hero = (
    <HeroHeader
      title={title}
      subtitle={vehicle && `${vehicle.name} · ${vehicle.plate}`}
      action={
        <Row>
          <PendingBadge />
        </Row>
      }
    />
  );
  return (
    <Screen hero={hero} onRefresh={query.refetch}>
      <DriverNotices />
      <QueryState query={query}>{() => trips && children({ query, trips })}</QueryState>
    </Screen>
  );
}
