import { Header, Screen } from '../../../components';

export function DriverRidesScreen() {
  return <Screen header={<Header title="DriverRides" />} />;
}
