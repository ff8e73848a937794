import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 700;
/** An organization's data. The session and the profile still load, so that the app opens. */
const DATA_URL = /\/orgs\/[^/]+\//;

export const PAGE_STATES = ['loaded', 'loading', 'failed', 'offline'] as const;
export type PageState = (typeof PAGE_STATES)[number];

export async function interceptData(page: Page, state: PageState): Promise<void> {
  if (state === 'loading') {
    // A route that is never handled leaves its request pending.
    await page.route(DATA_URL, () => undefined);
  } else if (state === 'failed') {
    const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
    await page.route(DATA_URL, route => route.fulfill({ status: 500, json }));
  }
}

/** Returns a function that waits until `page` has had no request for a moment, in which transitions also end. */
export function createIdleWaiter(page: Page, state: PageState): () => Promise<void> {
  // Long enough for a failed query's retries.
  const idleDuration = state === 'failed' ? 4 * IDLE_DURATION_MS : IDLE_DURATION_MS;
  const pendingRequests = new Set<unknown>();
  let requestCount = 0;
  page.on('request', request => {
    // A request that a navigation cuts off may never report its end.
    if (request.isNavigationRequest()) {
      pendingRequests.clear();
    }
    if (state !== 'loading' || !DATA_URL.test(request.url())) {
      pendingRequests.add(request);
      requestCount += 1;
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  return async () => {
    let previousRequestCount;
    do {
      previousRequestCount = requestCount;
      await page.waitForTimeout(idleDuration);
      await page.evaluate('new Promise(requestIdleCallback)');
    } while (pendingRequests.size > 0 || requestCount !== previousRequestCount);
  };
}
