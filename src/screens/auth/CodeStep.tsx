import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sendSignInCode } from '../../api/generated/auth';
import { Banner, Button, Text, TextField, tw } from '../../components';
import { fontSizes, fontWeights } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { signIn } from '../../store/sessionActions';
import { AuthErrorBanner } from './AuthErrorBanner';
import { StartLayout } from './StartLayout';
import { useAuthRequest } from './useAuthRequest';
import { formatWaitTime } from './useWaitTime';

const CODE_LENGTH = 6;

function useCodeForm(email: string) {
  const [code, setCode] = useState('');
  const [notice, setNotice] = useState<'incomplete' | 'resent'>();
  const { isOnline } = useConnectionStatus();
  const verification = useAuthRequest(value => signIn(email, value));
  const isLocked = verification.waitSeconds > 0;
  const resend = useAuthRequest(
    () => sendSignInCode({ email }),
    () => {
      setCode('');
      setNotice('resent');
      verification.reset();
    },
  );

  function submitCode(value: string) {
    setNotice(value.length < CODE_LENGTH ? 'incomplete' : undefined);
    if (value.length === CODE_LENGTH && isOnline && !isLocked && !verification.isPending) {
      verification.send(value);
    }
  }

  function changeCode(text: string) {
    // A pasted code can contain spaces, so the length is limited here rather than by `maxLength`.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitCode(digits);
    } else if (digits !== code && !isLocked) {
      setNotice(undefined);
      verification.reset();
    }
  }
  return { code, notice, verification, resend, changeCode, submit: () => submitCode(code) };
}

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { code, notice, verification, resend, changeCode, submit } = useCodeForm(email);
  const { isOnline } = useConnectionStatus();
  const { error, waitSeconds } = verification;
  const refusal = error?.status === 401 || error?.status === 422 ? error.message : undefined;
  useAndroidBack(onChangeEmail);
  return (
    <StartLayout
      title="Check your e-mail"
      description={
        <>
          We sent a code to{' '}
          <Text color="text" weight="medium">
            {email}
          </Text>
          . It works for 10 minutes.
        </>
      }
    >
      {notice === 'resent' && <Banner tone="success" message="We sent a new code." isInset />}
      <TextField
        label="Six-digit code"
        value={code}
        onChangeText={changeCode}
        error={notice === 'incomplete' ? 'Enter all six digits.' : refusal}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        inputStyle={styles.code}
      />
      <AuthErrorBanner request={verification} />
      <AuthErrorBanner request={resend} />
      <Button
        label="Sign in"
        onPress={submit}
        isBusy={verification.isPending}
        disabledReason={waitSeconds > 0 ? `Try again in ${formatWaitTime(waitSeconds)}` : undefined}
        needsConnection
      />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Button label="Change e-mail" variant="text" onPress={onChangeEmail} />
        <Button
          label="Send a new code"
          variant="text"
          onPress={() => resend.send(email)}
          isBusy={resend.isPending}
          isDisabled={!isOnline || waitSeconds > 0 || resend.waitSeconds > 0}
        />
      </View>
    </StartLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 54,
    fontSize: fontSizes.display,
    fontWeight: fontWeights.medium,
    letterSpacing: 12,
    textAlign: 'center',
  },
});
