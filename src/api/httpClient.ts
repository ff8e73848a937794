import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import { localizeText } from '../utils/localizeText';
import { ApiError } from './ApiError';
import { getConnectionStatus, setHasNetwork, setServerReachable } from './connectionStatus';
import type { ErrorBody } from './generated/api.schemas';

const REQUEST_TIMEOUT_MS = 15_000;

const CONNECTION_FAILURE_MESSAGES = {
  offline: "You're offline. Check your connection and try again.",
  unreachable: "Ledgerspan can't be reached right now. Try again in a moment.",
  timeout: 'The server took too long to answer. Try again.',
};

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'X-Client': Platform.OS },
  transitional: { clarifyTimeoutError: true },
});

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function createConnectionError(code: keyof typeof CONNECTION_FAILURE_MESSAGES): ApiError {
  return new ApiError({ status: 0, code, message: CONNECTION_FAILURE_MESSAGES[code] });
}

/** A refused download has its JSON error body in a Blob. */
async function readErrorBody(response: AxiosResponse<unknown>): Promise<unknown> {
  return response.data instanceof Blob ? new Response(response.data).json().catch(() => undefined) : response.data;
}

function recordConnectionFailure(): ApiError {
  setServerReachable(false);
  return createConnectionError(getConnectionStatus() === 'offline' ? 'offline' : 'unreachable');
}

async function convertToApiError({ code, response }: AxiosError): Promise<ApiError> {
  if (code === 'ETIMEDOUT') {
    // One slow request does not show that the server is down.
    void checkServerHealth();
    return createConnectionError('timeout');
  }
  if (!response) {
    return recordConnectionFailure();
  }
  const { status } = response;
  const body = await readErrorBody(response);
  if (!isErrorBody(body)) {
    // The API always sends an error body, so a proxy in front of it produced this response.
    return status >= 500
      ? recordConnectionFailure()
      : new ApiError({ status, code: 'unexpected_response', message: 'The server refused the request.' });
  }
  setServerReachable(true);
  const fieldErrors = Object.entries(body.fieldErrors ?? {}).map(([path, message]) => [path, localizeText(message)]);
  return new ApiError({
    status,
    code: body.code,
    message: localizeText(body.message),
    fieldErrors: Object.fromEntries(fieldErrors),
    details: body.details,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    body,
  });
}

/** Sends one request as given, keeps the connection status current and rejects with an `ApiError`. */
export async function sendHttpRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  try {
    const response = await httpClient.request<Body>(config);
    setServerReachable(true);
    return response;
  } catch (error) {
    throw axios.isAxiosError(error) && error.code !== 'ERR_CANCELED' ? await convertToApiError(error) : error;
  }
}

/** An answer overrules the device's "no network" only if it was requested after that report. */
export async function checkServerHealth(): Promise<void> {
  const wasOffline = getConnectionStatus() === 'offline';
  const isReachable = await httpClient.get('/health').then(
    () => true,
    () => false,
  );
  setServerReachable(isReachable);
  if (wasOffline && isReachable) {
    setHasNetwork(true);
  }
}
