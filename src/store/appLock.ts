import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { DeviceUnlock, UnlockResult } from '../services/types';
import { useSessionStore } from './sessionStore';

interface AppLockState {
  /** The seconds in the background after which the app locks, by user ID. A user without an entry has no lock. */
  timeoutsByUser: Record<string, number | undefined>;
  isLocked: boolean;
  /** Epoch ms, while the app is in the background with the lock on. */
  backgroundedAtMs: number | null;
  isPrompting: boolean;
}

const INITIAL_STATE: AppLockState = { timeoutsByUser: {}, isLocked: false, backgroundedAtMs: null, isPrompting: false };

export const useAppLockStore = create<AppLockState>()(
  persist(() => INITIAL_STATE, {
    name: 'ledgerspan.app-lock',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ timeoutsByUser }) => ({ timeoutsByUser }),
    merge: stored => ({ ...INITIAL_STATE, ...(stored as Partial<AppLockState> | undefined) }),
    skipHydration: true,
  }),
);

const { getState, setState } = useAppLockStore;

function getTimeoutSeconds(): number | undefined {
  const userId = useSessionStore.getState().profile?.id;
  return userId ? getState().timeoutsByUser[userId] : undefined;
}

/** `timeoutSeconds` undefined turns the lock off. */
export function setLockTimeout(userId: string, timeoutSeconds: number | undefined): void {
  setState({ timeoutsByUser: { ...getState().timeoutsByUser, [userId]: timeoutSeconds } });
}

/** Locks the restored session, if its user has turned the lock on. */
export async function restoreAppLock(): Promise<void> {
  await useAppLockStore.persist.rehydrate();
  setState({ isLocked: getTimeoutSeconds() !== undefined });
}

/** Shows the system's prompt, and unlocks the app when the user passes it. */
export async function requestUnlock(deviceUnlock: DeviceUnlock): Promise<UnlockResult> {
  setState({ isPrompting: true });
  const result = await deviceUnlock.authenticate();
  setState({ isPrompting: false, isLocked: getState().isLocked && result !== 'unlocked' });
  // The user left while Settings was prompting, which `handleAppStateChange` ignored.
  if (result !== 'unlocked' && !getState().isLocked && AppState.currentState === 'background') {
    handleAppStateChange('background');
  }
  return result;
}

function handleAppStateChange(status: AppStateStatus): void {
  const { isLocked, isPrompting, backgroundedAtMs } = getState();
  const timeoutSeconds = getTimeoutSeconds();
  // Android's PIN prompt is an activity of its own, so counting it as time away would lock the app after each unlock.
  if (status === 'background' && timeoutSeconds !== undefined && !isPrompting) {
    setState({ backgroundedAtMs: backgroundedAtMs ?? Date.now() });
  } else if (status === 'active' && backgroundedAtMs !== null) {
    const elapsedSeconds = (Date.now() - backgroundedAtMs) / 1000;
    // A negative duration means that the device's clock was set back.
    const isDue = timeoutSeconds !== undefined && (elapsedSeconds < 0 || elapsedSeconds >= timeoutSeconds);
    setState({ backgroundedAtMs: null, isLocked: isLocked || isDue });
  }
}

/** Locks the app when it returns from the background after the timeout, until the result is called. */
export function startAppLock(): () => void {
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  // The next sign-in proves who the user is.
  const unsubscribeFromSession = useSessionStore.subscribe((session, previous) => {
    if (previous.isSignedIn && !session.isSignedIn) {
      setState({ isLocked: false, backgroundedAtMs: null });
    }
  });
  return () => {
    appStateSubscription?.remove();
    unsubscribeFromSession();
  };
}
