import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { isApiError, type ApiError } from './ApiError';
import { sendHttpRequest } from './httpClient';
import { acquireIdempotencyKey } from './idempotencyKeys';
import { assertSameSession, getAccessToken, getSessionVersion } from './tokens';

/** orval reads this name to type the errors of the generated hooks. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars -- orval always passes the error body's type.
export type ErrorType<_ErrorBody> = ApiError;

export interface RequestOptions extends AxiosRequestConfig {
  /** Replaces the generated key, for a write that is stored and replayed later. */
  idempotencyKey?: string;
  /** Identifies a request body that is not JSON, so that a retry is recognized. */
  bodyIdentity?: string;
}

const PUBLIC_PATH_PATTERN = /^\/auth\//;
const LONG_RUNNING_PATH_PATTERN = /\/imports\/|\/audit\/verify$|\/ledger\/(verify|rebuild-summaries)$/;
/** POST routes that change no record. They can back a query, because they do not invalidate the cache. */
const READ_ONLY_POST_PATTERN = /[/-]preview$/;

const writeListeners = new Set<() => void>();

/** Calls `listener` after every write that may have changed data, or that showed the cached data to be stale. */
export function subscribeToWrites(listener: () => void): () => void {
  writeListeners.add(listener);
  return () => {
    writeListeners.delete(listener);
  };
}

function isWrite({ method = 'GET', url = '', params }: AxiosRequestConfig): boolean {
  return method.toUpperCase() !== 'GET' && !READ_ONLY_POST_PATTERN.test(url) && params?.dryRun !== true;
}

function addHeader(config: AxiosRequestConfig, name: string, value: string): AxiosRequestConfig {
  return { ...config, headers: { ...config.headers, [name]: value } };
}

async function sendAuthorizedRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const sessionVersion = getSessionVersion();
  const sendWithToken = (token: string) => {
    assertSameSession(sessionVersion);
    return sendHttpRequest<Body>(addHeader(config, 'Authorization', `Bearer ${token}`));
  };
  const accessToken = await getAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!isApiError(error) || error.status !== 401) {
      throw error;
    }
    assertSameSession(sessionVersion);
    return sendWithToken(await getAccessToken(accessToken));
  }
}

async function sendWrite<Body>({ idempotencyKey, bodyIdentity, ...config }: RequestOptions) {
  const lease = idempotencyKey ? { key: idempotencyKey, release() {} } : acquireIdempotencyKey(config, bodyIdentity);
  try {
    const response = await sendAuthorizedRequest<Body>(addHeader(config, 'Idempotency-Key', lease.key));
    lease.release();
    writeListeners.forEach(listener => listener());
    return response;
  } catch (error) {
    // The key is kept: a refusal stores nothing under it, and after any other failure the outcome is unknown.
    if (!isApiError(error) || error.status !== 422) {
      writeListeners.forEach(listener => listener());
    }
    throw error;
  }
}

/** Sends a request with the access token, the idempotency key and the timeout that its route needs. */
export function sendRequestForResponse<Body>(request: RequestOptions): Promise<AxiosResponse<Body>> {
  const url = request.url ?? '';
  if (PUBLIC_PATH_PATTERN.test(url)) {
    return sendHttpRequest<Body>(request);
  }
  const config = LONG_RUNNING_PATH_PATTERN.test(url) ? { timeout: 0, ...request } : request;
  return isWrite(config) ? sendWrite<Body>(config) : sendAuthorizedRequest<Body>(config);
}

/** The transport of the generated client. */
export const sendRequest = async <Body>(config: AxiosRequestConfig, options?: RequestOptions): Promise<Body> => {
  const headers = { ...config.headers, ...options?.headers };
  return (await sendRequestForResponse<Body>({ ...config, ...options, headers })).data;
};
