import { Header, Screen } from '../../../components';

export function PaymentMethodsScreen() {
  return <Screen header={<Header title="PaymentMethods" />} />;
}
