import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Icon, Logo, Text, Touchable, tw } from '../../components';
import { useProfile } from '../../hooks/useOrganization';
import type { DeviceUnlock, UnlockResult } from '../../services/types';
import { requestUnlock, useAppLockStore } from '../../store/appLock';
import { signOut } from '../../store/sessionActions';
import { useUnsentDraftsWarning } from '../drafts/useSignOut';

const RESULT_MESSAGES: Partial<Record<UnlockResult, string>> = {
  failed: "Your device couldn't confirm that it's you. Try again, or sign out and sign in with a code.",
  unavailable: 'This device has no screen lock to unlock with. Set one up, or sign out and sign in with a code.',
};

/** The warning is inline, because a sheet would open underneath the lock. */
function SignOutControl() {
  const draftsWarning = useUnsentDraftsWarning();
  const [isWarningShown, setIsWarningShown] = useState(false);
  return (
    <>
      {isWarningShown && draftsWarning && <Banner isInset tone="warning" message={draftsWarning} />}
      <Touchable
        highlight="opacity"
        onPress={() => (draftsWarning && !isWarningShown ? setIsWarningShown(true) : signOut())}
        style={tw`min-h-11 items-center justify-center`}
      >
        <Text variant="subtitle" color="onPrimary">
          {isWarningShown ? 'Sign out anyway' : 'Sign out'}
        </Text>
      </Touchable>
    </>
  );
}

/** Prompts by itself when it opens, and each time that the app returns from the background. */
export function LockScreen({ deviceUnlock, isAway }: { deviceUnlock: DeviceUnlock; isAway: boolean }) {
  const { name, email } = useProfile();
  const insets = useSafeAreaInsets();
  const isPrompting = useAppLockStore(state => state.isPrompting);
  const [result, setResult] = useState<UnlockResult>();
  const message = result && RESULT_MESSAGES[result];

  function promptUser() {
    if (!isPrompting) {
      void requestUnlock(deviceUnlock).then(setResult);
    }
  }

  const promptOnReturn = useEffectEvent(promptUser);
  useEffect(() => {
    if (!isAway) {
      promptOnReturn();
    }
  }, [isAway]);

  return (
    <View style={[tw`flex-1 bg-primary`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={tw`w-full max-w-100 grow gap-6 self-center px-6 pb-4 pt-10`}>
        <View style={tw`items-center`}>
          <Logo color="onPrimary" showsName />
        </View>
        <View style={tw`grow items-center justify-center gap-2`}>
          <View style={tw`mb-4 h-24 w-24 items-center justify-center rounded-full bg-onPrimaryOverlay`}>
            <Icon name="lock-outline" size={44} color="accent" />
          </View>
          <Text role="heading" aria-level={1} variant="headline" color="onPrimary" align="center">
            Your books are locked
          </Text>
          <Text color="onPrimarySecondary" align="center">{`Signed in as ${name ?? email}`}</Text>
        </View>
        <View style={tw`gap-3`}>
          {message && <Banner isInset tone="danger" message={message} />}
          <Button label="Unlock" icon="fingerprint" variant="accent" isBusy={isPrompting} onPress={promptUser} />
          <SignOutControl />
        </View>
      </ScrollView>
    </View>
  );
}
