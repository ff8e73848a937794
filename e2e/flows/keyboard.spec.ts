import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support';
import { postInvoice } from '../support/invoices';
import { getButton, getDialog } from '../support/journalEditor';

const MAX_TAB_COUNT = 60;

/** Presses Tab until `target` has the focus, and then `key`. */
async function pressByKeyboard(page: Page, target: Locator, key = 'Enter'): Promise<void> {
  await expect(target).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate(element => element === document.activeElement)) {
      break;
    }
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await page.keyboard.press(key);
}

test('Space selects a tab', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  const tab = page.getByRole('tab', { name: 'Overdue' });

  await pressByKeyboard(page, tab, 'Space');

  await expect(tab).toHaveAttribute('aria-selected', 'true');
});

test('Escape closes a sheet and returns the focus to its opener', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/books/accounts');
  const opener = getButton(page, 'Type: All types');
  await pressByKeyboard(page, opener);
  await expect(getDialog(page, 'Type')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(opener).toBeFocused();
});

test('Back returns the focus to the row that opened a record', async ({ page, organization, signIn }) => {
  await postInvoice(organization.admin, organization.entity, '100.00');
  await signIn(organization.admin, '/books/accounts');
  const row = page.getByRole('button', { name: /^1200 Accounts receivable/ }).first();
  await pressByKeyboard(page, row);

  await pressByKeyboard(page, getButton(page, 'Back'));

  await expect(row).toBeFocused();
});

test('Escape closes the drawer and returns the focus to its button', async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  test.skip(!isPhone, 'The sidebar is permanent on a wide screen.');
  await signIn(organization.admin, '/books/accounts');
  const menuButton = getButton(page, 'Open menu');
  await pressByKeyboard(page, menuButton);
  await expect(page.getByRole('navigation', { name: 'Menu' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});

test('a drawer that closes without a transition is emptied', async ({ page, organization, signIn, isPhone }) => {
  test.skip(!isPhone, 'The sidebar is permanent on a wide screen.');
  await signIn(organization.admin, '/books/accounts');
  await page.addStyleTag({ content: '* { transition: none !important; }' });
  await getButton(page, 'Open menu').click();
  const menu = page.getByRole('navigation', { name: 'Menu' });
  await expect(menu).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(menu).toHaveCount(0);
});

test('Enter submits a dialog', async ({ page, organization, signIn, isPhone }) => {
  test.skip(isPhone, "A phone's return key closes its keyboard.");
  await signIn(organization.admin, '/classes');
  await pressByKeyboard(page, getButton(page, 'New class'));
  await page.getByLabel('Name', { exact: true }).fill('Retail');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: /^Retail/ })).toBeVisible();
});

test('Escape closes the record beside a list', async ({ page, organization, signIn, isPhone }) => {
  test.skip(isPhone, 'A phone opens a record as its own screen.');
  await postInvoice(organization.admin, organization.entity, '100.00');
  await signIn(organization.admin, '/sales/invoices');
  await pressByKeyboard(page, page.getByRole('button', { name: /Alder Clinics/ }));
  await expect(getButton(page, 'Close record')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Close record')).toBeHidden();
});

test('closing the record beside a list returns the focus to its row', async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  test.skip(isPhone, 'A phone opens a record as its own screen.');
  await postInvoice(organization.admin, organization.entity, '100.00');
  await signIn(organization.admin, '/sales/invoices');
  const row = page.getByRole('button', { name: /Alder Clinics/ });
  await pressByKeyboard(page, row);

  await pressByKeyboard(page, getButton(page, 'Close record'));

  await expect(getButton(page, 'Close record')).toBeHidden();
  await expect(row).toBeFocused();
});

test('a refused form focuses its first invalid picker', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices/new');

  await pressByKeyboard(page, getButton(page, 'Post'));

  await expect(getButton(page, 'Customer')).toBeFocused();
});
