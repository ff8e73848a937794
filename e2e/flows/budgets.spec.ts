import type { Account } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';

test('a spread annual amount is saved as the budget', async ({ page, organization, signIn, isPhone }) => {
  await signIn(organization.admin, '/budgets?year=2026');
  await page.getByRole('button', { name: 'Create budget' }).last().click();
  await page.getByRole('button', { name: isPhone ? 'Spread' : 'Spread an annual amount: 4010 Product sales' }).click();
  await page.getByLabel('Annual amount', { exact: true }).fill('1000');
  await page.getByRole('button', { name: 'Fill 12 months' }).click();
  await expect(page.getByRole('textbox', { name: 'December 2026' }).first()).toHaveValue('83.33');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Save 12 changes' }).click();
  await page
    .getByRole('button', { name: isPhone ? /^4010 Product sales/ : '4010 Product sales, Budget: 1,000.00' })
    .click();
  await expect(page.getByRole('dialog').getByText('83.34 to go')).toHaveCount(4);
});

test('the grid takes arrow keys and a paste from a spreadsheet', async ({ page, organization, signIn, isPhone }) => {
  test.skip(isPhone, 'A phone edits one account at a time.');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(organization.admin, `/budgets/${organization.entity.id}/2026/edit`);
  await page.getByLabel('4010 Product sales, January 2026').click();
  await page.keyboard.type('500');
  await page.keyboard.press('Enter');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('ArrowRight');
  await page.evaluate('navigator.clipboard.writeText("1,000.00\\t2,000.00\\r\\n30\\t40\\r\\n")');
  await page.keyboard.press('ControlOrMeta+v');

  await expect(page.getByLabel('4010 Product sales, March 2026')).toHaveValue('2,000.00');
  await expect(page.getByRole('row', { name: 'Total income' })).toContainText('3,570.00');
});

test('a budget gives a variance and a forecast', async ({ page, organization, signIn, isPhone }) => {
  const { admin, entity } = organization;
  const [sales] = await admin.api.listAll<Account>('/pickers/accounts', { entity: entity.id, search: '4010' });
  const cells = ['2025-01', '2025-02'].map(month => ({ accountId: sales.id, month, amount: '1000' }));
  await admin.api.patch('/budgets', { entityId: entity.id, year: 2025, cells });
  await postEntries(admin, entity, [
    { date: '2025-02-10', memo: 'Sale', debit: '1010', credit: '4010', amount: '1250' },
  ]);

  await signIn(admin, '/reports/budget-variance?month=2025-02');
  const salesRow = page.getByRole('row', { name: /^4010 Product sales/ });
  await expect(salesRow).toContainText('25.0%');
  await expectAccessible(page);

  await page.goto('/reports/forecast?year=2025');
  await expect(salesRow).toContainText('−750.00');
  if (isPhone) {
    await page.getByRole('tab', { name: 'Chart' }).click();
  }
  await expect(page.getByText('Unfavorable', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
