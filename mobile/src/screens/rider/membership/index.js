import { Header, Screen } from '../../../components';

export function MembershipScreen() {
  return <Screen header={<Header title="Membership" />} />;
}
