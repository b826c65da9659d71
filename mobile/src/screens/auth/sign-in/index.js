import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { useSignInFlow } from './hooks/useSignInFlow';

export function SignInScreen() {
  const flow = useSignInFlow();
  return flow.isCodeSent ? <CodeStep flow={flow} /> : <EmailStep flow={flow} />;
}
