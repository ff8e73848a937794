import type { Account, NewJournalEntry, Party, ProfitabilityReport } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';
import { chooseOption, getButton, getDialog } from '../support/journalEditor';

const RANKING_PATH = '/reports/profitability?from=2025-03-01&to=2025-03-31';

// In March, Alder Clinics buys for 9,000, and rent of 1,200 has no customer.
test.beforeEach(async ({ organization: { admin, entity }, signIn }) => {
  const entityId = entity.id;
  const customer = await admin.api.post<Party>('/parties', { entityId, kind: 'customer', name: 'Alder Clinics' });
  const accounts = await admin.api.listAll<Account>('/accounts', { entity: entityId });
  const accountIds = Object.fromEntries(accounts.map(account => [account.code, account.id]));
  await admin.api.post<unknown, NewJournalEntry>('/journals', {
    entityId,
    date: '2025-03-05',
    memo: 'Ward lighting',
    post: true,
    lines: [
      { accountId: accountIds['1010'], debit: '9000' },
      { accountId: accountIds['4010'], credit: '9000', customerId: customer.id },
    ],
  });
  await postEntries(admin, entity, [
    { date: '2025-03-10', memo: 'March rent', debit: '6110', credit: '1010', amount: '1200' },
  ]);
  await signIn(admin, RANKING_PATH);
});

test('a figure of the ranking drills down to its source record', async ({ page }) => {
  await expect(page.getByText('Agrees with Profit & Loss', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Alder Clinics/ }).click();
  await getButton(page, '4010 Product sales, Mar 2025: 9,000.00').click();
  await page.getByRole('button', { name: /Ward lighting/ }).click();

  await expect(page.getByRole('heading', { name: 'JE-0001' })).toBeVisible();
});

test('an unassigned line is assigned through a reclassifying entry', async ({ page }) => {
  await page.getByRole('button', { name: /^Unassigned/ }).click();
  await getButton(page, 'Assign lines').click();
  await page.getByRole('checkbox', { name: 'Select March rent' }).click();
  await expectAccessible(page);
  await getButton(page, 'Assign to a customer').click();
  await getDialog(page, 'Assign 1 line')
    .getByRole('button', { name: /^Customer/ })
    .click();
  await chooseOption(page, 'Customer', 'Alder Clinics');
  await getButton(page, 'Post and assign').click();

  await page.getByRole('tab', { name: 'All lines' }).click();
  await expect(page.getByText('Assigned in JE-0003')).toBeVisible();
});

test('a new pool explains the overhead that it allocates', async ({ page }) => {
  await page.goto('/reports/overhead-pools');
  await getButton(page, 'Create first pool').click();
  await page.getByLabel('Name', { exact: true }).fill('Premises');
  await page.getByRole('button', { name: /^Accounts/ }).click();
  await getDialog(page, 'Accounts').getByRole('checkbox', { name: '6110 Rent' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Pool saved')).toBeVisible();

  await page.goto(`${RANKING_PATH}&allocate=true`);
  await page.getByRole('button', { name: /^Alder Clinics/ }).click();
  await getButton(page, 'Premises, Mar 2025: 1,200.00').click();

  await expect(page.getByText('100.0% of USD 1,200.00, by revenue: USD 9,000.00 of USD 9,000.00.')).toBeVisible();
});

test('the middle of the scroll bar is the middle of 2,000 rows', async ({ page }) => {
  await page.route(/\/orgs\/.+\/reports\/profitability\?/, async route => {
    const report: ProfitabilityReport = await (await route.fetch()).json();
    const [customer, ...otherRows] = report.rows;
    const rows = Array.from({ length: 2000 }, (_, index) => ({ ...customer, key: `${index}`, label: `Row ${index}` }));
    await route.fulfill({ json: { ...report, rows: [...rows, ...otherRows] } });
  });
  await page.reload();
  const anyRow = page.getByText(/^Row \d+$/).first();

  await expect(async () => {
    await anyRow.evaluate(row => {
      for (let parent = row.parentElement; parent; parent = parent.parentElement) {
        parent.scrollTop = (parent.scrollHeight - parent.clientHeight) / 2;
      }
    });
    await expect(page.getByText('Row 1000', { exact: true })).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
});
