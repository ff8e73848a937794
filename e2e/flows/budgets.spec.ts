import { expect, expectAccessible, test } from '../support';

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
