import { Header, Screen } from '../../../components';

export function PointPickerScreen() {
  return <Screen header={<Header title="PointPicker" />} />;
}
