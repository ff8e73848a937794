import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';
import { chooseOption } from '../support/journalEditor';

test('a sale posts in both entities and is eliminated', async ({ page, organization, signIn }) => {
  await organization.addEntity({ name: 'Acme West' });
  await signIn(organization.admin, '/intercompany');
  await page.getByRole('button', { name: 'Create first transaction' }).click();
  await page.getByRole('button', { name: 'Type: Loan' }).click();
  await page.getByRole('radio', { name: /^Sale/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Amount', { exact: true }).fill('500');
  await expect(page.getByText('2280 Intercompany payable')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Post in all entities' }).click();
  await expect(page.getByRole('heading', { name: 'Sale IC-0001' })).toBeVisible();

  await page.goto('/intercompany/balances');
  await expect(page.getByRole('row', { name: /^Acme West/ }).first()).toContainText('500.00');

  await page.goto('/reports/profit-and-loss');
  await expect(page.getByText('Nothing to report yet')).toBeVisible();
});

test('a one-sided entry is matched by posting its other side', async ({ page, organization, signIn }) => {
  await organization.addEntity({ name: 'Acme West' });
  await postEntries(organization.admin, organization.entity, [
    { date: '2026-03-05', memo: 'Rent paid for West', debit: '1280', credit: '1010', amount: '300' },
  ]);
  await signIn(organization.admin, '/intercompany/matching');
  await expect(page.getByText('$300.00 is not assigned to another entity')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Match JE-0001 of Acme Inc.' }).click();
  await page.getByRole('button', { name: /^Account in that entity/ }).click();
  await chooseOption(page, 'Account in that entity', '6110');
  await page.getByRole('button', { name: 'Post missing side' }).click();
  await expect(page.getByText('Everything is matched')).toBeVisible();
});
