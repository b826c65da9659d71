import { Header, Screen } from '../../../components';

export function MyRidesScreen() {
  return <Screen header={<Header title="MyRides" />} />;
}
