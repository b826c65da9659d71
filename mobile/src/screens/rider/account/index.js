import { Header, Screen } from '../../../components';

export function AccountScreen() {
  return <Screen header={<Header title="Account" />} />;
}
