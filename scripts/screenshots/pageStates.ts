import type { Page, Route } from '@playwright/test';

/** An organization's data. The session and the profile still load, so that the app opens. */
export const DATA_URL = /\/orgs\/[^/]+\//;

export const PAGE_STATES = ['loaded', 'loading', 'failed', 'offline', 'oversized'] as const;
export type PageState = (typeof PAGE_STATES)[number];

const AMOUNT_PATTERN = /^(-?)(\d+)(\.\d{2,})$/;
const NON_AMOUNT_KEY_PATTERN = /percent|rate$|ratio|share|qty|quantity|hours|days|weight/i;
const NAME_KEY_PATTERN = /^(name|description|memo)$|[a-z]Name$/;
const OVERSIZED_DIGITS = '987654321098';
const OVERSIZED_NAME_SUFFIX = ' and Associated International Holdings of Northern Europe';

/** A `JSON.parse` reviver that pads each nonzero amount to twelve digits and lengthens each name. */
function enlargeValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const amountParts = AMOUNT_PATTERN.exec(value);
  if (amountParts && Number(value) !== 0 && !NON_AMOUNT_KEY_PATTERN.test(key)) {
    const [, sign, digits, decimals] = amountParts;
    return `${sign}${digits.padStart(OVERSIZED_DIGITS.length, OVERSIZED_DIGITS)}${decimals}`;
  }
  return value && NAME_KEY_PATTERN.test(key) ? `${value}${OVERSIZED_NAME_SUFFIX}` : value;
}

async function fulfillOversized(route: Route): Promise<void> {
  const response = await route.fetch();
  const isJson = response.headers()['content-type']?.includes('json');
  const json = isJson ? JSON.parse(await response.text(), enlargeValue) : undefined;
  await route.fulfill({ response, json });
}

export async function interceptData(page: Page, state: PageState): Promise<void> {
  if (state === 'loading') {
    // A route that is never handled leaves its request pending.
    await page.route(DATA_URL, () => undefined);
  } else if (state === 'failed') {
    const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
    await page.route(DATA_URL, route => route.fulfill({ status: 500, json }));
  } else if (state === 'oversized') {
    await page.route(DATA_URL, fulfillOversized);
  }
}
