import { useState, type ReactNode } from 'react';
import { sendSignInCode } from '../../api/generated/auth';
import { Banner, Button, TextField } from '../../components';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useSessionStore } from '../../store/sessionStore';
import { AuthErrorBanner } from './AuthErrorBanner';
import { StartLayout } from './StartLayout';
import { useAuthRequest } from './useAuthRequest';
import { formatWaitTime } from './useWaitTime';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  footer: ReactNode;
}

export function EmailStep({ initialEmail, onCodeSent, footer }: EmailStepProps) {
  const [email, setEmail] = useState(initialEmail);
  const [validationError, setValidationError] = useState<string>();
  const hasExpired = useSessionStore(state => state.hasExpired);
  const { isOnline } = useConnectionStatus();
  const request = useAuthRequest(address => sendSignInCode({ email: address }), onCodeSent);
  const refusal = request.error?.status === 422 ? request.error : undefined;

  function submitEmail() {
    if (!EMAIL_PATTERN.test(email.trim())) {
      setValidationError('Enter your e-mail address, such as name@company.com.');
    } else if (isOnline && !request.isPending && request.waitSeconds === 0) {
      request.send(email.trim());
    }
  }

  return (
    <StartLayout
      title="Sign in"
      description="We'll e-mail you a six-digit code. New here? The same code creates your account."
      footer={footer}
    >
      {hasExpired && <Banner message="Your session has ended. Sign in again to continue." isInset />}
      <TextField
        label="Work e-mail"
        placeholder="name@company.com"
        value={email}
        onChangeText={text => {
          setEmail(text);
          setValidationError(undefined);
          request.reset();
        }}
        error={validationError ?? refusal?.fieldErrors.email ?? refusal?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <AuthErrorBanner request={request} />
      <Button
        label="Send code"
        onPress={submitEmail}
        isBusy={request.isPending}
        disabledReason={request.waitSeconds > 0 ? `Try again in ${formatWaitTime(request.waitSeconds)}` : undefined}
        needsConnection
      />
    </StartLayout>
  );
}
