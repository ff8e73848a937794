import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Membership } from '../api/generated/api.schemas';
import { httpClient } from '../api/httpClient';
import { loadProfile } from './sessionActions';
import { useSessionStore } from './sessionStore';

let isLoadingProfile = false;

function findMembership(url = ''): Membership | undefined {
  return useSessionStore.getState().profile?.memberships.find(({ orgId }) => url.startsWith(`/orgs/${orgId}`));
}

/** An organization's requests follow the loaded profile, so that data and cache always change access together. */
function addPreviewHeader(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const previewId =
    config.url === '/me' ? useSessionStore.getState().previewId : findMembership(config.url)?.preview?.id;
  if (previewId) {
    config.headers.set('X-Preview-Id', previewId);
  }
  return config;
}

/** Narrower access often answers 200 with fewer rows, so a refusal alone would not reveal the change. */
function checkFingerprint(response: AxiosResponse): AxiosResponse {
  const fingerprint: unknown = response.headers['x-access-fingerprint'];
  const membership = findMembership(response.config.url);
  if (fingerprint && membership && fingerprint !== membership.accessFingerprint && !isLoadingProfile) {
    isLoadingProfile = true;
    // After a failure, the next response starts another attempt.
    void Promise.allSettled([loadProfile()]).then(() => {
      isLoadingProfile = false;
    });
  }
  return response;
}

/** Sends the running preview with requests, and reloads the profile when a response shows that access changed. */
export function startAccessTracking(): () => void {
  const { request, response } = httpClient.interceptors;
  const requestInterceptor = request.use(addPreviewHeader, null, { synchronous: true });
  const responseInterceptor = response.use(checkFingerprint);
  return () => {
    request.eject(requestInterceptor);
    response.eject(responseInterceptor);
  };
}
