import type { TokenStore } from '../services/types';
import { ApiError, isApiError } from './ApiError';
import type { Tokens } from './generated/api.schemas';
import { sendHttpRequest } from './httpClient';

interface TokenSettings {
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token. */
  onSessionExpired(): void;
}

let settings: TokenSettings | undefined;
let accessToken: string | null = null;
let pendingRefresh: Promise<string> | null = null;
/** Changes at every sign-in and sign-out, so that a response for an earlier session is discarded. */
let sessionVersion = 0;

function getSettings(): TokenSettings {
  if (!settings) {
    throw new Error('configureTokens must be called before the first request.');
  }
  return settings;
}

function createSessionError(): ApiError {
  return new ApiError({ status: 401, code: 'session_ended', message: 'Your session has ended. Sign in again.' });
}

export function configureTokens(newSettings: TokenSettings): void {
  settings = newSettings;
  discardAccessToken();
}

export function getTokenStore(): TokenStore {
  return getSettings().tokenStore;
}

export function discardAccessToken(): void {
  sessionVersion += 1;
  accessToken = null;
  pendingRefresh = null;
}

export function getSessionVersion(): number {
  return sessionVersion;
}

export function assertSameSession(version: number): void {
  if (version !== sessionVersion) {
    throw createSessionError();
  }
}

export async function storeTokens(tokens: Tokens): Promise<void> {
  accessToken = tokens.accessToken;
  if (tokens.refreshToken) {
    await getTokenStore().setRefreshToken(tokens.refreshToken);
  }
}

async function exchangeRefreshToken(version: number): Promise<string> {
  const tokenStore = getTokenStore();
  const refreshToken = await tokenStore.getRefreshToken();
  if (refreshToken === null && !tokenStore.usesCookie) {
    throw createSessionError();
  }
  const { data } = await sendHttpRequest<Tokens>({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken: refreshToken ?? undefined },
  });
  assertSameSession(version);
  await storeTokens(data);
  return data.accessToken;
}

async function refreshAccessToken(): Promise<string> {
  const { tokenStore, onSessionExpired } = getSettings();
  const version = sessionVersion;
  try {
    // A refresh token works once, so browser tabs that share the cookie must not send it concurrently.
    return await tokenStore.runExclusive(() => exchangeRefreshToken(version));
  } catch (error) {
    if (version === sessionVersion && isApiError(error) && error.status === 401) {
      onSessionExpired();
    }
    throw error;
  } finally {
    if (version === sessionVersion) {
      pendingRefresh = null;
    }
  }
}

/** Returns an access token other than `rejectedToken`. Concurrent callers share one refresh request. */
export async function getAccessToken(rejectedToken?: string): Promise<string> {
  if (accessToken !== null && accessToken !== rejectedToken) {
    return accessToken;
  }
  pendingRefresh ??= refreshAccessToken();
  return pendingRefresh;
}
