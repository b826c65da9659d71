import { Header, Screen } from '../../../components';

export function TopUpScreen() {
  return <Screen header={<Header title="TopUp" />} />;
}
