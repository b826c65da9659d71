import { Header, Screen } from '../../../components';

export function PairingCodeScreen() {
  return <Screen header={<Header title="PairingCode" />} />;
}
