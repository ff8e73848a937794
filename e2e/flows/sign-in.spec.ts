import type { Page } from '@playwright/test';
import { requestSignInCode } from '../../dev/mail/readSignInCode';
import { createUniqueEmail, expect, expectAccessible, test, TEST_URLS } from '../support';

async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('Work e-mail').fill(email);
  return requestSignInCode(TEST_URLS.mailUrl, email, () => page.getByRole('button', { name: 'Send code' }).click());
}

async function pressMenuButton(page: Page, isPhone: boolean, name: string | RegExp): Promise<void> {
  if (isPhone) {
    await page.getByRole('button', { name: 'Open menu' }).click();
  }
  await page.getByRole('navigation', { name: 'Menu' }).getByRole('button', { name }).click();
}

test('a new user gets from sign-in to the Command center', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Sign in · Ledgerspan');
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill(await requestCode(page, createUniqueEmail()));

  await page.getByLabel('Your name').fill('Lena Fischer');
  await page.getByLabel('Organization name').fill('Harbor Foods');
  await page.getByRole('button', { name: 'Create organization' }).click();
  await page.getByLabel('Legal name').fill('Harbor Foods Inc.');
  await page.getByRole('button', { name: 'Create entity' }).click();

  await expect(page.getByRole('heading', { name: 'Command center' })).toBeVisible();
});

test('a link opens after signing in', async ({ page, organization }) => {
  await page.goto('/entities');
  await page.getByLabel('Six-digit code').fill(await requestCode(page, organization.admin.email));
  await expect(page.getByRole('heading', { name: 'Entities' })).toBeVisible();
});

test('Back returns to the screen before a menu choice', async ({ page, organization, signIn, isPhone }) => {
  await signIn(organization.admin, '/entities');
  await pressMenuButton(page, isPhone, /^Profile/);
  await expect(page).toHaveURL(/\/profile$/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Entities' })).toBeVisible();
});

test('a section keeps its search while another is open', async ({ page, organization, signIn, isPhone }) => {
  await signIn(organization.admin, '/books/accounts');
  await page.getByPlaceholder('Search code or name').fill('Rent');
  await pressMenuButton(page, isPhone, /^Profile/);
  await expect(page).toHaveURL(/\/profile$/);
  await page.goBack();
  await expect(page.getByPlaceholder('Search code or name')).toHaveValue('Rent');
});

test('a reload without the server shows cached data', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/entities');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/entities');
  await page.route(/\/(auth|me|orgs|health)(\/|$)/, route => route.abort());
  await page.reload();
  await expect(page.getByText(/can't be reached. Showing data from/)).toBeVisible();
  await expect(page.getByRole('main').getByText('Acme Inc.')).toBeVisible();
});

test('signing out also signs out another tab', async ({ page, context, organization, signIn, isPhone }) => {
  await signIn(organization.admin, '/entities');
  await expect(page.getByRole('heading', { name: 'Entities' })).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/entities');
  await expect(otherTab.getByRole('heading', { name: 'Entities' })).toBeVisible();
  await pressMenuButton(page, isPhone, 'Sign out');
  await expect(otherTab.getByLabel('Work e-mail')).toBeVisible();
});
