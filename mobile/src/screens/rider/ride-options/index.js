import { Header, Screen } from '../../../components';

export function RideOptionsScreen() {
  return <Screen header={<Header title="RideOptions" />} />;
}
