import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from '../support';
import { drawReceipt } from '../support/drawReceipt';
import { postEntries } from '../support/entries';
import { chooseOption, fillLines, getButton, getDialog } from '../support/journalEditor';

const RENT_ENTRY = { date: '2025-03-10', memo: 'March rent', debit: '6110', credit: '1010', amount: '1200.00' };

test('a foreign entry posts with its rate and picture', async ({ page, organization, signIn, isPhone }) => {
  await signIn(organization.admin, '/books/journals/new');
  await page.getByLabel('Memo', { exact: true }).fill('Berlin trip');
  await getButton(page, 'Currency: USD').click();
  await chooseOption(page, 'Currency', 'EUR');
  await getButton(page, 'Add to rate table').click();
  await getDialog(page, 'Add rate').getByLabel('Rate', { exact: true }).fill('1.1');
  await getButton(page, 'Save rate').click();
  await expect(page.getByText(/^Table rate for/)).toBeVisible();
  await fillLines(page, isPhone, [
    { account: '6310', side: 'Debit', amount: '300' },
    { account: '2300', side: 'Credit', amount: '300' },
  ]);
  const picture = await drawReceipt(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Add photo').click()]);
  await chooser.setFiles(picture);
  await expect(page.getByText(/Attached when you save/)).toBeVisible();

  await getButton(page, 'Post').click();

  await expect(page.getByRole('heading', { name: 'JE-0001' })).toBeVisible();
  await expect(page.getByText('$330.00')).toBeVisible();
  await page.getByRole('button', { name: /^Open .*\.(png|jpe?g)$/ }).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveAttribute('src', /^data:image/);
});

test('a voided entry nets to zero in the exported ledger', async ({ page, organization, signIn }) => {
  await postEntries(organization.admin, organization.entity, [RENT_ENTRY]);
  await signIn(organization.admin, '/books/journals');
  await page.getByText('March rent').click();
  await getButton(page, 'Void').click();
  await getButton(page, 'Void entry').click();
  await expect(getButton(page, 'JE-0002')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^6110 Rent/ }).click();

  await expect(page.getByRole('button', { name: /Reversal of JE-0001/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Closing balance/ })).toHaveText(/USD\s*0\.00/);
  await getButton(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('CSV', { exact: true }).click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Reversal of JE-0001');
});

test('an account becomes a sub-account', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/books/accounts');
  await getButton(page, 'Actions for 1020 Savings account').click();
  await getButton(page, 'Edit account').click();
  await getButton(page, 'Parent account').click();
  await chooseOption(page, 'Parent account', '1010');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^1010 Operating account/ })).toContainText('With sub-accounts');
  await expectAccessible(page);
});

test('a month closes and reopens', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/books/periods');
  // An entity without entries lists the current month and the one before it.
  const lastMonth = page.getByRole('button', { name: /0 entries/ }).nth(1);
  await lastMonth.click();
  await getButton(page, 'Close period').click();
  await getButton(page, 'Close month').click();
  await expect(page.getByRole('heading', { name: 'Closed', exact: true })).toBeVisible();

  await getButton(page, 'Reopen').click();
  await page.getByLabel('Reason', { exact: true }).fill('Late freight bill');
  await getButton(page, 'Reopen month').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Close period')).toBeVisible();
});

test('the grid takes an entry from the keyboard', async ({ page, organization, signIn, isPhone }) => {
  test.skip(isPhone, 'A phone edits each line in a sheet.');
  await signIn(organization.admin, '/books/journals/new');
  await getButton(page, 'Account, line 1').focus();
  await page.keyboard.press('6');
  await expect(page.getByPlaceholder(/^Search/)).toBeFocused();
  await page.keyboard.type('250 Couriers');
  await getButton(page, 'Create “6250 Couriers”').click();
  await getButton(page, 'Type').click();
  await chooseOption(page, 'Type', 'Operating expenses');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Account, line 1: 6250 Couriers')).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.type('40');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Tab');
  await page.keyboard.type('25');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Account, line 3')).toBeFocused();
  await expect(page.getByText('Out of balance by 15.00')).toBeVisible();
});
