import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { TokenStore } from '../types';

const service = 'com.ledgerspan.app.refresh-token';

export const keychainTokenStore: TokenStore = {
  usesCookie: false,

  async getRefreshToken() {
    try {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose the key that encrypts the item. Without a token the user signs in again, which replaces both.
      console.warn(`Reading the refresh token failed: service=${service}`, error);
      return null;
    }
  },

  async setRefreshToken(refreshToken) {
    // A token that is restored to a second device would be reused, which revokes the session on both.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('refresh-token', refreshToken, { service, accessible }))) {
      throw new Error(`The keychain refused to store the refresh token: service=${service}`);
    }
  },

  async clearRefreshToken() {
    await resetGenericPassword({ service });
  },

  runExclusive: task => task(),
};
