import { useState, type ReactNode } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { CodeScreen } from './CodeScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';

export type AuthStep = 'sign-in' | 'forgot' | 'invitation' | 'reset';

export interface AuthProps {
  email: string;
  /** Takes the typed address along, so that nobody types it twice. */
  goTo(step: AuthStep, email: string): void;
}

export function SignedOut(): ReactNode {
  const [{ step, email }, setAuthState] = useState<{ step: AuthStep; email: string }>({
    step: 'sign-in',
    email: '',
  });
  const props: AuthProps = {
    email,
    goTo: (next, typed) => setAuthState({ step: next, email: typed }),
  };
  useHardwareBack(step === 'sign-in' ? null : () => props.goTo('sign-in', email));
  if (step === 'sign-in') return <SignInScreen {...props} />;
  return step === 'forgot' ? (
    <ForgotPasswordScreen {...props} />
  ) : (
    <CodeScreen {...props} purpose={step} />
  );
}
