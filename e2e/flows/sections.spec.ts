import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { postInvoice } from '../support/invoices';
import { getButton } from '../support/journalEditor';

const CUSTOMER_NAME = 'Alder Clinics';

test.skip(({ isPhone }) => isPhone, 'These tests use the permanent sidebar.');

function getMenuButton(page: Page, name: string) {
  return page.getByRole('navigation', { name: 'Menu' }).getByRole('button', { name, exact: true });
}

/** Leaves the invoice list in a hidden section. */
async function leaveInvoices(page: Page): Promise<void> {
  await expect(page.getByText(CUSTOMER_NAME)).toBeVisible();
  await getMenuButton(page, 'Close center').click();
  await expect(page.getByRole('heading', { name: 'Close center' })).toBeVisible();
  await getMenuButton(page, 'Sales').click();
}

test.beforeEach(async ({ organization }) => {
  await postInvoice(organization.admin, organization.entity, '100.00');
});

test('a hidden section cannot take the focus', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await leaveInvoices(page);
  const row = page.locator('button', { hasText: CUSTOMER_NAME });

  await row.evaluate(element => element.focus());

  await expect(row).not.toBeFocused();
});

test('a section keeps its typed text while it is hidden', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await page.getByRole('textbox', { name: /^Search/ }).fill('Alder');
  await leaveInvoices(page);

  await getMenuButton(page, 'Invoices').click();

  await expect(page.getByRole('textbox', { name: /^Search/ })).toHaveValue('Alder');
});

test('a section refetches when it is shown again', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await leaveInvoices(page);
  const refetch = page.waitForRequest(/\/orgs\/[^/]+\/invoices\?/);

  await getMenuButton(page, 'Invoices').click();

  await refetch;
});

test('a section never paints the entity in which it was left', async ({ page, organization, signIn }) => {
  await organization.addEntity({ name: 'Acme Canada' });
  await signIn(organization.admin, '/sales/invoices');
  await leaveInvoices(page);
  await page.getByRole('button', { name: /^Switch entity/ }).click();
  await page.getByRole('dialog').getByText('Acme Canada').click();
  await expect(getButton(page, 'Switch entity: Acme Canada')).toBeVisible();

  const firstFrameText = await getMenuButton(page, 'Invoices').evaluate(async (link: HTMLElement) => {
    link.click();
    // React renders a click in a microtask, and no frame can be painted earlier.
    await Promise.resolve();
    return document.querySelector<HTMLElement>('main[aria-hidden="false"]')?.innerText;
  });

  expect(firstFrameText).toContain('Invoices');
  expect(firstFrameText).not.toContain(CUSTOMER_NAME);
});

test('the first frame of a visited section agrees with the sidebar', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await leaveInvoices(page);

  const firstFrame = await getMenuButton(page, 'Invoices').evaluate(async (link: HTMLElement) => {
    link.click();
    await Promise.resolve();
    return {
      text: document.querySelector<HTMLElement>('main[aria-hidden="false"]')?.innerText,
      currentLink: document.querySelector('[aria-current="page"]')?.textContent,
    };
  });

  expect(firstFrame).toEqual({ text: expect.stringContaining(CUSTOMER_NAME), currentLink: 'Invoices' });
});

test('Back leaves a section that was shown again', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await leaveInvoices(page);
  await getMenuButton(page, 'Invoices').click();
  await expect(page).toHaveURL(/\/sales\/invoices$/);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Close center' })).toBeVisible();
});

test('a section takes a click that comes before its first frame', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await leaveInvoices(page);

  await getMenuButton(page, 'Invoices').evaluate(async (link: HTMLElement) => {
    link.click();
    await Promise.resolve();
    const buttons = document.querySelectorAll<HTMLElement>('main[aria-hidden="false"] button');
    [...buttons].find(button => button.textContent?.includes('New invoice'))?.click();
  });

  await expect(page).toHaveURL(/\/sales\/invoices\/new/);
  await expect(page.getByRole('heading', { name: 'New invoice' })).toBeVisible();
});

test('a section that was left on a form opens on its first screen', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/sales/invoices');
  await getButton(page, 'New invoice').click();
  await expect(page.getByRole('heading', { name: 'New invoice' })).toBeVisible();
  await getMenuButton(page, 'Close center').click();
  await getMenuButton(page, 'Sales').click();

  await getMenuButton(page, 'Invoices').click();

  await expect(page).toHaveURL(/\/sales\/invoices$/);
  await expect(page.getByText(CUSTOMER_NAME)).toBeVisible();
});
