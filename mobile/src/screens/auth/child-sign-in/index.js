import { Header, Screen } from '../../../components';

export function ChildSignInScreen() {
  return <Screen header={<Header title="ChildSignIn" />} />;
}
