import { Header, Screen } from '../../../components';

export function WalletScreen() {
  return <Screen header={<Header title="Wallet" />} />;
}
