import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isSystemDialogOpen } from '../services/systemDialogs';
import type { DeviceUnlock, UnlockResult } from '../services/types';
import { useSessionStore } from './sessionStore';

// React Native provides this global, but does not declare it.
declare const performance: { now(): number };

/** Android runs the gallery, the file picker and the share sheet as activities that put the app in the background. */
const SYSTEM_DIALOG_TIMEOUT_SECONDS = 180;

interface BackgroundPeriod {
  startedAtEpochMs: number;
  /** From `performance.now()`, which the user cannot set, but which can pause while the device sleeps. */
  startedAtMonotonicMs: number;
  timeoutSeconds: number;
}

interface AppLockState {
  /** The seconds in the background after which the app locks, by user ID. A user without an entry has no lock. */
  timeoutsByUser: Record<string, number | undefined>;
  isLocked: boolean;
  /** Set while the app is in the background with the lock on. */
  backgroundPeriod: BackgroundPeriod | null;
  isPrompting: boolean;
}

const INITIAL_STATE: AppLockState = { timeoutsByUser: {}, isLocked: false, backgroundPeriod: null, isPrompting: false };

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

/** Also true in the background, where the lock is not yet decided. */
export function isContentHidden(): boolean {
  const { isLocked, backgroundPeriod } = getState();
  return isLocked || backgroundPeriod !== null;
}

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

/** The timeout is fixed at the start, because a system dialog's result can arrive before the app is active again. */
function createBackgroundPeriod(timeoutSeconds: number): BackgroundPeriod {
  const minTimeoutSeconds = Platform.OS === 'android' && isSystemDialogOpen() ? SYSTEM_DIALOG_TIMEOUT_SECONDS : 0;
  return {
    startedAtEpochMs: Date.now(),
    startedAtMonotonicMs: performance.now(),
    timeoutSeconds: Math.max(timeoutSeconds, minTimeoutSeconds),
  };
}

function hasTimedOut({ startedAtEpochMs, startedAtMonotonicMs, timeoutSeconds }: BackgroundPeriod): boolean {
  const wallClockElapsedMs = Date.now() - startedAtEpochMs;
  const elapsedMs = Math.max(wallClockElapsedMs, performance.now() - startedAtMonotonicMs);
  // A negative duration means that the device's clock was set back.
  return wallClockElapsedMs < 0 || elapsedMs >= timeoutSeconds * 1000;
}

function handleAppStateChange(status: AppStateStatus): void {
  const { isLocked, isPrompting, backgroundPeriod } = getState();
  const timeoutSeconds = getTimeoutSeconds();
  // Android's PIN prompt is an activity of its own, so counting it as time away would lock the app after each unlock.
  if (status === 'background' && timeoutSeconds !== undefined && !isPrompting) {
    setState({ backgroundPeriod: backgroundPeriod ?? createBackgroundPeriod(timeoutSeconds) });
  } else if (status === 'active' && backgroundPeriod !== null) {
    setState({ backgroundPeriod: null, isLocked: isLocked || hasTimedOut(backgroundPeriod) });
  }
}

/** Locks the app when it returns from the background after the timeout, until the result is called. */
export function startAppLock(): () => void {
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  // The next sign-in proves who the user is.
  const unsubscribeFromSession = useSessionStore.subscribe((session, previous) => {
    if (previous.isSignedIn && !session.isSignedIn) {
      setState({ isLocked: false, backgroundPeriod: null });
    }
  });
  return () => {
    appStateSubscription?.remove();
    unsubscribeFromSession();
  };
}
