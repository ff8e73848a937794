import { expect, expectAccessible, test } from '../support';
import { BANK_CODE, chooseStatement, confirmStatement, createBankAccount } from '../support/banking';
import { postEntries } from '../support/entries';

const STATEMENT = 'Date,Amount,Description\n2026-03-02,1000.00,Capital deposit\n2026-03-31,5.00,Interest';

test('a difference of 5.00 blocks Finish until the last line is matched', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  const account = await createBankAccount(admin, entity);
  await postEntries(admin, entity, [
    { date: '2026-03-02', memo: 'Share capital', debit: BANK_CODE, credit: '3010', amount: '1000.00' },
    { date: '2026-03-31', memo: 'March interest', debit: BANK_CODE, credit: '4010', amount: '5.00' },
  ]);
  const matchLine = (name: string) =>
    page.getByRole('group', { name }).getByRole('button', { name: 'Match', exact: true }).click();

  await signIn(await organization.addMember('accountant'), `/banking/accounts/${account.id}`);
  await chooseStatement(page, 'March.csv', STATEMENT);
  await page.getByRole('button', { name: 'Continue' }).click();
  await confirmStatement(page);
  await matchLine('Capital deposit');

  await page.getByRole('button', { name: 'Reconcile', exact: true }).click();
  await page.getByRole('textbox', { name: 'Statement date' }).fill('2026-03-31');
  await page.getByRole('textbox', { name: 'Statement balance' }).fill('1005.00');
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('status', { name: 'Difference $5.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Finish' })).toBeDisabled();
  await expectAccessible(page);

  await matchLine('Interest');
  await expect(page.getByRole('status', { name: 'Difference $0.00' })).toBeVisible();
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('button', { name: 'Finish and lock' }).click();
  await expect(page.getByRole('heading', { name: 'Reconciliation report' })).toBeVisible();
  expect(await admin.api.get(`/bank-accounts/${account.id}`)).toMatchObject({ reconciledThrough: '2026-03-31' });
});
