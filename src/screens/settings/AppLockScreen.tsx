import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  EmptyState,
  OptionRow,
  Screen,
  ScrollBody,
  SettingsGroup,
  Switch,
  Text,
  tw,
} from '../../components';
import { useProfile } from '../../hooks/useOrganization';
import { useServices } from '../../services/ServicesContext';
import type { DeviceUnlock, UnlockResult } from '../../services/types';
import { requestUnlock, setLockTimeout, useAppLockStore } from '../../store/appLock';
import { DEFAULT_LOCK_TIMEOUT_SECONDS, LOCK_TIMEOUTS, useLockTimeout } from './lockTimeouts';

const RESULT_MESSAGES: Partial<Record<UnlockResult, string>> = {
  failed: "Your device couldn't confirm that it's you, so nothing was changed.",
  unavailable: "Set up a face, fingerprint or passcode in your device's settings first.",
};

function LockSettings({ deviceUnlock }: { deviceUnlock: DeviceUnlock }) {
  const { id: userId } = useProfile();
  const timeout = useLockTimeout();
  const isPrompting = useAppLockStore(state => state.isPrompting);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Every change needs an unlock, which also proves that the user can pass the lock that they turn on. */
  async function changeTimeout(timeoutSeconds: number | undefined) {
    const result = await requestUnlock(deviceUnlock);
    // A device that has lost its screen lock could otherwise never turn the app's off.
    const isAllowed = result === 'unlocked' || (result === 'unavailable' && timeoutSeconds === undefined);
    setErrorMessage(isAllowed ? undefined : RESULT_MESSAGES[result]);
    if (isAllowed) {
      setLockTimeout(userId, timeoutSeconds);
    }
  }

  return (
    <ScrollBody isNarrow>
      <Card style={tw`flex-row items-center gap-3 px-4`}>
        <Avatar icon="fingerprint" size={44} tone={timeout ? 'success' : 'info'} />
        <View style={tw`flex-1`}>
          <Switch
            label="Lock the app"
            description="Unlock with your face, fingerprint or passcode"
            value={timeout !== undefined}
            isDisabled={isPrompting}
            onChange={isOn => changeTimeout(isOn ? DEFAULT_LOCK_TIMEOUT_SECONDS : undefined)}
          />
        </View>
      </Card>
      {errorMessage && <Banner isInset tone="danger" message={errorMessage} />}
      {timeout && (
        <SettingsGroup title="Lock when I leave the app">
          {LOCK_TIMEOUTS.map(({ seconds, label }) => (
            <OptionRow
              key={seconds}
              role="radio"
              label={label}
              isSelected={seconds === timeout.seconds}
              onPress={() => !isPrompting && seconds !== timeout.seconds && changeTimeout(seconds)}
            />
          ))}
        </SettingsGroup>
      )}
      <Text variant="secondary">
        The app always locks when it has been closed. Anyone who can unlock the device can unlock Ledgerspan. Your books
        are hidden in the app switcher whether or not the lock is on.
      </Text>
    </ScrollBody>
  );
}

export default function AppLockScreen() {
  const { deviceUnlock } = useServices();
  return (
    <Screen title="App lock" subtitle="This device">
      {deviceUnlock ? (
        <LockSettings deviceUnlock={deviceUnlock} />
      ) : (
        <EmptyState
          icon="fingerprint"
          title="App lock is in the phone app"
          message="In a browser, lock your computer's screen when you step away, and sign out on a computer that others use."
        />
      )}
    </Screen>
  );
}
