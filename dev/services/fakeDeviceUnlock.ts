import type { DeviceUnlock, UnlockResult } from '../../src/services/types';

export interface FakeDeviceUnlock extends DeviceUnlock {
  /** The answer to every prompt. */
  result: UnlockResult;
}

export function createFakeDeviceUnlock(): FakeDeviceUnlock {
  const deviceUnlock: FakeDeviceUnlock = { result: 'unlocked', authenticate: async () => deviceUnlock.result };
  return deviceUnlock;
}
