import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { getRoutePath, LINK_PREFIX } from '../../navigation/linking';
import { trackSystemDialog } from '../../services/systemDialogs';
import type { UnlockResult } from '../../services/types';
import { setLockTimeout, useAppLockStore } from '../../store/appLock';
import { writeDraft } from '../../store/drafts/draftStore';
import type { Draft } from '../../store/drafts/types';
import { useSessionStore } from '../../store/sessionStore';

declare const performance: { now(): number };

const LOCK_TITLE = 'Your books are locked';
const FIELD_LABEL = 'Organization name';

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const linkListeners = new Set<(event: { url: string }) => void>();

function receiveFormatsLink() {
  const url = `${LINK_PREFIX}${getRoutePath('Formats').slice(1)}`;
  return act(async () => linkListeners.forEach(listener => listener({ url })));
}

function setAppState(status: AppStateStatus) {
  return act(async () => appStateListeners.forEach(listener => listener(status)));
}

async function leaveAndReturn(elapsedSeconds: number) {
  await setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedSeconds * 1000);
  await setAppState('active');
  clock.mockRestore();
}

async function openSystemDialogOn(platform: 'android' | 'ios', elapsedSeconds: number) {
  const platformOverride = jest.replaceProperty(Platform, 'OS', platform);
  await trackSystemDialog(() => setAppState('background'));
  platformOverride.restore();
  await leaveAndReturn(elapsedSeconds);
}

/** Opens a form with the lock on. Every prompt ends with `result`. */
async function renderWithLock(timeoutSeconds: number, result: UnlockResult = 'cancelled') {
  const app = await renderScreen('NewOrganization');
  app.services.deviceUnlock.result = result;
  await act(async () => setLockTimeout(app.profile.id, timeoutSeconds));
  return app;
}

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) } as never;
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

it('stays unlocked while the lock is off', async () => {
  const { services } = await renderScreen('NewOrganization');
  services.deviceUnlock.result = 'cancelled';
  await leaveAndReturn(7200);
  expect(screen.getByLabelText(FIELD_LABEL)).toBeVisible();
});

it('stays unlocked within the timeout', async () => {
  await renderWithLock(60);
  await leaveAndReturn(30);
  expect(screen.getByLabelText(FIELD_LABEL)).toBeVisible();
});

it('locks after the timeout', async () => {
  await renderWithLock(60);
  await leaveAndReturn(61);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

it('locks when the clock was set back', async () => {
  await renderWithLock(60);
  await leaveAndReturn(-600);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

it('locks when the clock was set back to within the timeout', async () => {
  await renderWithLock(60);
  await setAppState('background');
  // The preset's `performance.now` is a mock already, so restoring a spy on it would remove its implementation.
  const { now } = performance;
  performance.now = () => now() + 61_000;
  await setAppState('active');
  performance.now = now;
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

describe('a system dialog', () => {
  it('extends the timeout on Android', async () => {
    await renderWithLock(0);
    await openSystemDialogOn('android', 120);
    expect(screen.getByLabelText(FIELD_LABEL)).toBeVisible();
  });

  it('locks after three minutes on Android', async () => {
    await renderWithLock(0);
    await openSystemDialogOn('android', 181);
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('does not extend the timeout on iOS', async () => {
    await renderWithLock(0);
    await openSystemDialogOn('ios', 1);
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

describe('an incoming link', () => {
  it('opens at once while the app is unlocked', async () => {
    await renderWithLock(0);
    await receiveFormatsLink();
    expect(await screen.findByRole('heading', { name: 'Dates and numbers' })).toBeOnTheScreen();
  });

  it('does not replace the screen behind the lock', async () => {
    await renderWithLock(0);
    await setAppState('background');
    await receiveFormatsLink();
    await setAppState('active');
    expect(screen.getByLabelText(FIELD_LABEL, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens after the unlock', async () => {
    const { services } = await renderWithLock(0);
    await leaveAndReturn(1);
    await receiveFormatsLink();
    services.deviceUnlock.result = 'unlocked';
    pressButton('Unlock');
    expect(await screen.findByRole('heading', { name: 'Dates and numbers' })).toBeOnTheScreen();
  });

  it('opens after the unlock of a cold start', async () => {
    const { services, restartApp } = await renderWithLock(0);
    await restartApp();
    await receiveFormatsLink();
    services.deviceUnlock.result = 'unlocked';
    pressButton('Unlock');
    expect(await screen.findByRole('heading', { name: 'Dates and numbers' })).toBeOnTheScreen();
  });
});

it('hides the content in the background', async () => {
  await renderWithLock(60);
  await setAppState('background');
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

it('renders no screen after a cold start until it is unlocked', async () => {
  const { restartApp } = await renderWithLock(3600);
  await restartApp();
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true })).toBeNull();
});

it('prompts without a press on returning', async () => {
  const { services } = await renderWithLock(0);
  const authenticate = jest.spyOn(services.deviceUnlock, 'authenticate');
  await leaveAndReturn(1);
  expect(authenticate).toHaveBeenCalledTimes(1);
});

it('keeps typed text behind the lock', async () => {
  const { services } = await renderWithLock(0);
  enterText(FIELD_LABEL, 'Orchard');
  await leaveAndReturn(1);
  services.deviceUnlock.result = 'unlocked';
  pressButton('Unlock');
  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('Orchard');
});

it("does not count Android's PIN prompt as time away", async () => {
  const { services } = await renderWithLock(0);
  await leaveAndReturn(1);
  let passPrompt = () => {};
  jest
    .spyOn(services.deviceUnlock, 'authenticate')
    .mockReturnValueOnce(new Promise(resolve => (passPrompt = () => resolve('unlocked'))));
  pressButton('Unlock');
  await setAppState('background');
  await act(async () => passPrompt());
  await setAppState('active');
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it.each([
  ['failed', /couldn't confirm that it's you/],
  ['unavailable', /has no screen lock/],
] as const)('explains the result %s on the lock screen', async (result, message) => {
  await renderWithLock(0, result);
  await leaveAndReturn(1);
  expect(screen.getByText(message)).toBeVisible();
});

it('lifts the lock for the sign-in that follows a sign-out', async () => {
  await renderWithLock(0);
  await leaveAndReturn(1);
  pressButton('Sign out');
  await screen.findByText('Work e-mail');
  expect(useAppLockStore.getState().isLocked).toBe(false);
});

it('warns before signing out with an unsent draft', async () => {
  const { profile, setOnline } = await renderWithLock(0);
  await setOnline(false);
  const draft = { id: 'draft-1', userId: profile.id, orgId: profile.memberships[0].orgId, queuedAtMs: 1 };
  await act(() => writeDraft(draft as Draft));
  await leaveAndReturn(1);
  pressButton('Sign out');
  await waitFor(() => expect(screen.getByText(/You have 1 unsent draft/)).toBeVisible());
  expect(useSessionStore.getState().isSignedIn).toBe(true);
});
