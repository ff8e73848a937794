import { startOfMonth, subMonths } from 'date-fns';
import { toIsoDate } from '../../src/utils/dates';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';
import { postInvoice } from '../support/invoices';
import { getButton } from '../support/journalEditor';

const THIS_MONTH = toIsoDate(startOfMonth(new Date()));
const LAST_MONTH = toIsoDate(startOfMonth(subMonths(new Date(), 1)));

test('an insight leads from the Command center to a saved explanation', async ({ page, organization, signIn }) => {
  const rent = { memo: 'Office rent', debit: '6110', credit: '1010' };
  await postEntries(organization.admin, organization.entity, [
    { ...rent, date: LAST_MONTH, amount: '5000' },
    { ...rent, date: THIS_MONTH, amount: '8000' },
  ]);
  await signIn(organization.admin, '/');
  await expect(page.getByText('Driven by “Office rent” (up $3,000).')).toBeVisible();
  await expect(page.getByText('Working capital')).toBeVisible();
  await expectAccessible(page);

  await page.getByText('Rent rose 60%').click();
  await getButton(page, 'Add explanation').click();
  await page.getByRole('textbox', { name: 'Explanation' }).fill('We took the second floor.');
  await getButton(page, 'Save explanation').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('We took the second floor.', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('the search opens an invoice by its amount', async ({ page, organization, signIn, isPhone }) => {
  await postInvoice(organization.admin, organization.entity, '1250.50');
  await signIn(organization.admin, '/');
  await expect(page.getByText('Net income MTD')).toBeVisible();
  await (isPhone ? getButton(page, 'Search everything').click() : page.keyboard.press('ControlOrMeta+k'));
  await page.getByPlaceholder('Name, number, amount or screen').fill('1,250.50');
  const result = page.getByRole('dialog').getByRole('button', { name: /^INV-0001/ });
  await expect(result).toBeVisible();
  await expectAccessible(page);

  await (isPhone ? result.click() : page.keyboard.press('Enter'));
  await expect(page.getByRole('heading', { name: 'Invoice INV-0001' })).toBeVisible();
});
