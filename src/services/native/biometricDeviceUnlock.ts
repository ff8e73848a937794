import Biometrics from 'react-native-biometrics';
import type { DeviceUnlock } from '../types';

// The library falls back to the passcode on iOS and from Android 11. Older Android versions need a biometric.
const biometrics = new Biometrics({ allowDeviceCredentials: true });

export const biometricDeviceUnlock: DeviceUnlock = {
  async authenticate() {
    try {
      if (!(await biometrics.isSensorAvailable()).available) {
        return 'unavailable';
      }
      const { success } = await biometrics.simplePrompt({ promptMessage: 'Unlock Ledgerspan' });
      return success ? 'unlocked' : 'cancelled';
    } catch (error) {
      // A lockout or an interruption by the system. Android's error code is localized text, so it cannot be told apart.
      console.warn('Device unlock failed', error);
      return 'failed';
    }
  },
};
