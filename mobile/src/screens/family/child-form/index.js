import { Header, Screen } from '../../../components';

export function ChildFormScreen() {
  return <Screen header={<Header title="ChildForm" />} />;
}
