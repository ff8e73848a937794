import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import type { SignInVerification } from '../src/api/generated/api.schemas';
import { fetchSignInCode } from './api/users';
import type { BackendUrls } from './stack/backend';
import { findChromium } from './stack/prerequisites';

export const SCREEN_SIZES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  desktop: { viewport: { width: 1440, height: 900 } },
} satisfies Record<string, BrowserContextOptions>;

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

/** Gives `page` the refresh cookie of `email`, so that the next navigation opens the app signed in. */
export async function signInBrowser(page: Page, urls: BackendUrls, email: string): Promise<void> {
  const data: SignInVerification = { email, code: await fetchSignInCode(urls, email), client: 'web' };
  await page.request.post(`${urls.apiUrl}/auth/verify`, { data, failOnStatusCode: true });
}
