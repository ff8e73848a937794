import type { Page } from '@playwright/test';
import { DATA_URL, type PageState } from './pageStates';

const IDLE_DURATION_MS = 300;
const CLICK_TIMEOUT_MS = 10_000;

/** Returns a function that waits until `page` has had no request for a moment, in which transitions also end. */
export function createIdleWaiter(page: Page, state: PageState): () => Promise<void> {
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
      await page.waitForTimeout(IDLE_DURATION_MS);
      await page.evaluate('new Promise(requestIdleCallback)');
    } while (pendingRequests.size > 0 || requestCount !== previousRequestCount);
  };
}

/** Opens `urlPath` as the browser's Forward button does, which costs a fraction of a page load. */
export async function navigateInApp(page: Page, urlPath: string): Promise<void> {
  // The event is deferred because code that `evaluate` calls is exempt from the content security policy.
  await page.evaluate(`
    history.pushState(null, '', ${JSON.stringify(urlPath)});
    setTimeout(() => dispatchEvent(new PopStateEvent('popstate')));
  `);
}

/** Clicks the last visible match, because sheets and pushed screens come last in the document. */
export async function clickText(page: Page, text: string | RegExp): Promise<void> {
  const target = page.getByLabel(text, { exact: true }).or(page.getByText(text)).filter({ visible: true }).last();
  await target.click({ timeout: CLICK_TIMEOUT_MS }).catch(() => console.error(`Could not click "${text}".`));
  // Otherwise whatever comes under the pointer next is captured in its hover state.
  await page.mouse.move(0, 0);
}

/** Imitates a phone's text size setting: it scales the style sheet's text sizes. Icons have inline sizes, and keep them. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate(`
    for (const { style } of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
      for (const property of ['font-size', 'line-height']) {
        const size = style?.getPropertyValue(property);
        if (size?.endsWith('px') && !style.getPropertyValue('--is-scaled-' + property)) {
          style.setProperty(property, parseFloat(size) * ${scale} + 'px');
          style.setProperty('--is-scaled-' + property, '1');
        }
      }
    }
  `);
}
