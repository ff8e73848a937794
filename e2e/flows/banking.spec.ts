import type { Reconciliation } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { BANK_CODE, chooseStatement, confirmStatement, createBankAccount } from '../support/banking';
import { postEntries } from '../support/entries';

const OFX_STATEMENT =
  'OFXHEADER:100\n\n<OFX><STMTRS><CURDEF>USD<BANKTRANLIST>' +
  '<STMTTRN><DTPOSTED>20260304<TRNAMT>-2400.00<NAME>Kestrel Properties</STMTTRN></BANKTRANLIST></STMTRS></OFX>';

test('a line of an OFX statement is categorized', async ({ page, organization, signIn }) => {
  const account = await createBankAccount(organization.admin, organization.entity);
  await signIn(organization.admin, `/banking/accounts/${account.id}`);
  await chooseStatement(page, 'March.ofx', OFX_STATEMENT);
  await confirmStatement(page);
  await expect(page.getByText('No match found')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Categorize' }).click();
  await page.getByRole('button', { name: /^Account/ }).click();
  await page
    .getByPlaceholder(/^Search/)
    .last()
    .fill('6110');
  await page.getByText(/^6110 /).click();
  await page.getByRole('button', { name: 'Post and match' }).click();

  await expect(page.getByText('Nothing to match')).toBeVisible();
  expect(await organization.admin.api.get(`/bank-accounts/${account.id}`)).toMatchObject({ ledgerBalance: '-2400.00' });
});

test('the keyboard matches the chosen line', async ({ page, organization, signIn, isPhone }) => {
  test.skip(isPhone, 'Shortcuts need the wide layout.');
  const { admin, entity } = organization;
  const { id } = await createBankAccount(admin, entity);
  await postEntries(admin, entity, [
    { date: '2026-03-02', memo: 'Capital', debit: BANK_CODE, credit: '3010', amount: '90' },
  ]);
  const data = 'date,amount,description\n2026-03-02,90,Deposit\n2026-03-09,-7,Fee';
  await admin.api.sendRequest({
    method: 'POST',
    url: '/imports/bank-statement',
    params: { entity: entity.id, bankAccount: id },
    data,
  });
  const body = { bankAccountId: id, periodEnd: '2026-03-31', statementBalance: '83' };
  const reconciliation = await admin.api.post<Reconciliation>('/reconciliations', body);

  await signIn(admin, `/banking/reconciliations/${reconciliation.id}`);
  await expect(page.getByRole('group', { name: 'Deposit' })).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('m');
  await expect(page.getByRole('status', { name: /^Difference .*7\.00/ })).toBeVisible();
});
