import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import type { Person } from '../../dev/api/users';
import { signInBrowser } from '../../dev/browser';
import { collectPageProblems } from '../../dev/pageProblems';
import { TEST_URLS } from './testBackend';
import { TestOrganization } from './TestOrganization';

interface Fixtures {
  organization: TestOrganization;
  /** True in the phone project, which has tabs, a drawer and sheets. */
  isPhone: boolean;
  /** Signs `page` in as `person` without the sign-in screen, and opens `path`. */
  signIn(person: Person, path?: string): Promise<void>;
  /** Opens `path` as `person` in a second browser context, for a flow between two people. */
  openPageAs(person: Person, path?: string): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, use) => {
    const problems = collectPageProblems(context, TEST_URLS.apiUrl);
    await use(context);
    expect(problems, 'page problems').toEqual([]);
  },

  organization: async ({}, use) => use(await TestOrganization.create()),

  isPhone: ({ isMobile }, use) => use(isMobile),

  signIn: ({ page }, use) =>
    use(async (person, path = '/') => {
      await signInBrowser(page, TEST_URLS, person.email);
      await page.goto(path);
    }),

  openPageAs: async ({ browser }, use) => {
    const opened: { context: BrowserContext; problems: string[] }[] = [];
    await use(async (person, path = '/') => {
      const context = await browser.newContext();
      opened.push({ context, problems: collectPageProblems(context, TEST_URLS.apiUrl) });
      const page = await context.newPage();
      await signInBrowser(page, TEST_URLS, person.email);
      await page.goto(path);
      return page;
    });
    await Promise.all(opened.map(({ context }) => context.close()));
    expect(
      opened.flatMap(({ problems }) => problems),
      'page problems',
    ).toEqual([]);
  },
});

export { expect };
export { expectAccessible } from './accessibility';
export { TEST_URLS } from './testBackend';
export { createUniqueEmail, TestOrganization } from './TestOrganization';
