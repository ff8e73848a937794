import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainTokenStore } from './keychainTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'com.ledgerspan.app.refresh-token';

it('stores the token for this device only', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue({ service });
  await keychainTokenStore.setRefreshToken('secret');
  expect(setGenericPassword).toHaveBeenCalledWith('refresh-token', 'secret', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the keychain refuses the token', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue(false);
  await expect(keychainTokenStore.setRefreshToken('secret')).rejects.toThrow('refused');
});

it('reads the stored token', async () => {
  (getGenericPassword as jest.Mock).mockResolvedValue({ password: 'secret' });
  expect(await keychainTokenStore.getRefreshToken()).toBe('secret');
});

it('returns null from an empty keychain', async () => {
  (getGenericPassword as jest.Mock).mockResolvedValue(false);
  expect(await keychainTokenStore.getRefreshToken()).toBeNull();
});

it('removes only its own keychain item', async () => {
  await keychainTokenStore.clearRefreshToken();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});

it('returns null when the item can no longer be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  (getGenericPassword as jest.Mock).mockRejectedValue({ code: 'E_STORAGE_ACCESS_ERROR' });
  expect(await keychainTokenStore.getRefreshToken()).toBeNull();
});
