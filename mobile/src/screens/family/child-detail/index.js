import { Header, Screen } from '../../../components';

export function ChildDetailScreen() {
  return <Screen header={<Header title="ChildDetail" />} />;
}
