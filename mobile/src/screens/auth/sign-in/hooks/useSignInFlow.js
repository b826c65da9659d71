import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useAdapters } from '../../../../hooks/adapters';
import { useSendSignInCode, useVerifySignInCode } from '../../../../hooks/session';

export const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

export function useSignInFlow() {
  const { clock } = useAdapters();
  const sending = useSendSignInCode();
  const verification = useVerifySignInCode();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(null);
  const isCodeSent = resendAt !== null;

  // Android's back button returns to the e-mail step instead of leaving the app.
  useEffect(() => {
    if (!isCodeSent) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setResendAt(null);
      return true;
    });
    return () => subscription.remove();
  }, [isCodeSent]);

  function sendCode() {
    verification.reset();
    setCode('');
    sending.mutate(
      { email: email.trim() },
      { onSuccess: () => setResendAt(clock.now().getTime() + RESEND_DELAY_MS) },
    );
  }

  function verifyCode(enteredCode = code) {
    verification.mutate({ email: email.trim(), code: enteredCode });
  }

  function changeCode(enteredCode) {
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) verifyCode(enteredCode);
  }

  return {
    email,
    code,
    isCodeSent,
    resendAt,
    sending,
    verification,
    setEmail,
    changeCode,
    sendCode,
    verifyCode,
    editEmail: () => setResendAt(null),
  };
}
