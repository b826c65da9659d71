import { Header, Screen } from '../../../components';

export function InvitationScreen() {
  return <Screen header={<Header title="Invitation" />} />;
}
