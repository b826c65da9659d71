import { Header, Screen } from '../../../components';

export function PaymentConfirmScreen() {
  return <Screen header={<Header title="PaymentConfirm" />} />;
}
