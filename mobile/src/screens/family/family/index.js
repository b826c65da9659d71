import { Header, Screen } from '../../../components';

export function FamilyScreen() {
  return <Screen header={<Header title="Family" />} />;
}
