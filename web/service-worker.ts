// Keeps the app's shell, so that it starts without the server. API responses never pass through it.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

// TypeScript's worker types conflict with the DOM types of the rest of web/.
declare const self: { __WB_MANIFEST: PrecacheEntry[]; skipWaiting(): Promise<void> };

const PAGE_TIMEOUT_SECONDS = 4;

/** A proxy answers 502 or 503 for a server that is down. */
async function rejectServerError({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) {
    throw new Error(`The page request failed: status=${response.status}`);
  }
  return response;
}

// A page comes from the network when it can, so that the client is never older than the API after an upgrade.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [{ fetchDidSucceed: rejectServerError }, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(pageStrategy));

// The build inserts the file list. Activation deletes the files of the previous build.
precacheAndRoute(self.__WB_MANIFEST);

void self.skipWaiting();
clientsClaim();
