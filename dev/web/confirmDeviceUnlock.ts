import type { DeviceUnlock } from '../../src/services/types';

/** Stands in for a phone's prompt, so that the app lock can be tried in a browser by switching tabs. */
export const confirmDeviceUnlock: DeviceUnlock = {
  // eslint-disable-next-line no-alert -- Like the system's prompt, this dialog is outside the app's own views.
  authenticate: async () => (window.confirm('Stand-in for Face ID: unlock Ledgerspan?') ? 'unlocked' : 'cancelled'),
};
