import { NativeModules } from 'react-native';
import type { DeviceUnlock } from '../types';

// Only the native module is replaced, so the library's own option handling runs.
const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = nativeModule;
const { biometricDeviceUnlock } = require('./biometricDeviceUnlock') as { biometricDeviceUnlock: DeviceUnlock };

beforeEach(() => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available: true, biometryType: 'FaceID' });
  nativeModule.simplePrompt.mockResolvedValue({ success: true });
});

it('unlocks when the user passes the prompt', async () => {
  expect(await biometricDeviceUnlock.authenticate()).toBe('unlocked');
});

it('accepts the passcode, for a user who has denied Face ID', async () => {
  await biometricDeviceUnlock.authenticate();
  expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith(expect.objectContaining({ allowDeviceCredentials: true }));
});

it('reports a closed prompt as cancelled', async () => {
  nativeModule.simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await biometricDeviceUnlock.authenticate()).toBe('cancelled');
});

it('reports a lockout as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'));
  expect(await biometricDeviceUnlock.authenticate()).toBe('failed');
});

it('reports a device without a screen lock as unavailable', async () => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' });
  expect(await biometricDeviceUnlock.authenticate()).toBe('unavailable');
});
