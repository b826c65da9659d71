import { Header, Screen } from '../../../components';

export function DriveScreen() {
  return <Screen header={<Header title="Drive" />} />;
}
