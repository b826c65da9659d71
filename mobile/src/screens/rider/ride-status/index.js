import { Header, Screen } from '../../../components';

export function RideStatusScreen() {
  return <Screen header={<Header title="RideStatus" />} />;
}
