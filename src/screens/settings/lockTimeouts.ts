import { useProfile } from '../../hooks/useOrganization';
import { useAppLockStore } from '../../store/appLock';

export const DEFAULT_LOCK_TIMEOUT_SECONDS = 60;

export const LOCK_TIMEOUTS = [
  { seconds: 0, label: 'Immediately' },
  { seconds: 60, label: 'After 1 minute' },
  { seconds: 300, label: 'After 5 minutes' },
  { seconds: 900, label: 'After 15 minutes' },
  { seconds: 3600, label: 'After 1 hour' },
];

/** The user's choice on this device, or undefined while the lock is off. */
export function useLockTimeout() {
  const { id } = useProfile();
  const timeoutSeconds = useAppLockStore(state => state.timeoutsByUser[id]);
  return LOCK_TIMEOUTS.find(({ seconds }) => seconds === timeoutSeconds);
}
