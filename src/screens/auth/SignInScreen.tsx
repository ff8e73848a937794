import { useEffect, useState, type ReactNode } from 'react';
import { checkServerHealth } from '../../api/httpClient';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ footer }: { footer: ReactNode }) {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  // Shows an unreachable server before the user has typed anything.
  useEffect(() => {
    void checkServerHealth();
  }, []);

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={sentTo => setProgress({ email: sentTo, isCodeSent: true })}
      footer={footer}
    />
  );
}
