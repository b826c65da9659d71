import { Header, Screen } from '../../../components';

export function EditProfileScreen() {
  return <Screen header={<Header title="EditProfile" />} />;
}
