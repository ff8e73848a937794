import type { Membership, Profile } from '../api/generated/api.schemas';
import { signOut as endServerSession, verifySignInCode } from '../api/generated/auth';
import { getProfile } from '../api/generated/profile';
import { httpClient } from '../api/httpClient';
import { clearIdempotencyKeys } from '../api/idempotencyKeys';
import { removePersistedCaches } from '../api/queryPersistence';
import {
  assertSameSession,
  configureTokens,
  discardAccessToken,
  getAccessToken,
  getSessionVersion,
  getTokenStore,
  storeTokens,
} from '../api/tokens';
import type { Services } from '../services/types';
import { SIGNED_OUT_STATE, useSessionStore, type SessionState } from './sessionStore';

const { getState, setState } = useSessionStore;

let deleteTemporaryFiles: Services['deleteTemporaryFiles'];

async function discardCachedData(changes: Partial<SessionState>): Promise<void> {
  setState({ ...changes, cacheVersion: getState().cacheVersion + 1 });
  await Promise.all([
    removePersistedCaches(),
    // A file system error must not interrupt a sign-out.
    deleteTemporaryFiles?.().catch(error => console.warn('Deleting temporary files failed', error)),
  ]);
}

async function clearSession(changes: Partial<SessionState>): Promise<void> {
  discardAccessToken();
  clearIdempotencyKeys();
  await Promise.all([discardCachedData({ ...SIGNED_OUT_STATE, ...changes }), getTokenStore().clearRefreshToken()]);
}

function handleSessionExpiry(): void {
  if (getState().isSignedIn) {
    void clearSession({ hasExpired: true });
  }
}

async function confirmSignOut(refreshToken: string | null): Promise<void> {
  try {
    await endServerSession({ refreshToken });
    setState({ isSignOutPending: false });
  } catch {
    // A phone has already deleted its token. A browser still has the cookie, and tries again at its next start.
  }
}

/** A browser can clear its storage and keep the cookie, as Safari does after a week without a visit. */
async function resumeCookieSession(): Promise<void> {
  const accessToken = await getAccessToken().catch(() => null);
  if (accessToken) {
    setState({ isSignedIn: true, hasExpired: false });
  }
}

/** Loads the stored session without waiting for the server, so that cached data opens with no connection. */
export async function restoreSession(apiBaseUrl: string, services: Services): Promise<void> {
  const { tokenStore } = services;
  deleteTemporaryFiles = services.deleteTemporaryFiles;
  httpClient.defaults.baseURL = apiBaseUrl;
  configureTokens({ tokenStore, onSessionExpired: handleSessionExpiry });
  await useSessionStore.persist.rehydrate();
  const { isSignedIn, isSignOutPending } = getState();
  if (!isSignedIn && tokenStore.usesCookie) {
    void (isSignOutPending ? confirmSignOut(null) : resumeCookieSession());
  }
}

export async function signIn(email: string, code: string): Promise<void> {
  const tokens = await verifySignInCode({ email, code, client: getTokenStore().usesCookie ? 'web' : undefined });
  discardAccessToken();
  await storeTokens(tokens);
  setState({ isSignedIn: true, hasExpired: false, isSignOutPending: false });
}

/** Removes the session and its cached data from the device, whether or not the server can be reached. */
export async function signOut(): Promise<void> {
  const refreshToken = await getTokenStore().getRefreshToken();
  await clearSession({ isSignOutPending: true });
  await confirmSignOut(refreshToken);
}

function hasLostAccess(before: Membership, after: Membership | undefined): boolean {
  return (
    !after ||
    before.preview?.id !== after.preview?.id ||
    before.permissions.some(permission => !after.permissions.includes(permission)) ||
    before.entities.some(entity => !after.entities.some(({ id }) => id === entity.id))
  );
}

function canKeepCachedData(before: Profile, after: Profile): boolean {
  const findMembership = (orgId: string) => after.memberships.find(membership => membership.orgId === orgId);
  return before.id === after.id && !before.memberships.some(item => hasLostAccess(item, findMembership(item.orgId)));
}

let requestedProfileCount = 0;
let appliedProfileNumber = 0;

/** Fetches `/me` into the session together with `changes`. Any loss of access discards all cached data. */
export async function loadProfile(changes: Partial<SessionState> = {}): Promise<Profile> {
  const sessionVersion = getSessionVersion();
  const profileNumber = ++requestedProfileCount;
  const profile = await getProfile();
  assertSameSession(sessionVersion);
  const previous = getState().profile;
  // An older response that arrives late would look like a loss of access.
  const isOutdated = profileNumber < appliedProfileNumber;
  appliedProfileNumber = Math.max(appliedProfileNumber, profileNumber);
  if (isOutdated || JSON.stringify(previous) === JSON.stringify(profile)) {
    setState(changes);
  } else if (previous && !canKeepCachedData(previous, profile)) {
    await discardCachedData({ ...changes, profile });
  } else {
    setState({ ...changes, profile });
  }
  return profile;
}

export function selectOrganization(orgId: string): void {
  setState({ orgId });
}

/** `selection` is an entity ID or `CONSOLIDATED`. */
export function selectEntity(orgId: string, selection: string): void {
  setState({ entitySelections: { ...getState().entitySelections, [orgId]: selection } });
}

export function recordReportDate(screenKey: string, date: string): void {
  const { reportDates } = getState();
  if (reportDates[screenKey] !== date) {
    setState({ reportDates: { ...reportDates, [screenKey]: date } });
  }
}
