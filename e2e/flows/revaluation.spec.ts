import type { Account, NewJournalEntry } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';

test('a missing rate is entered, and the month is revalued', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  await admin.api.post('/bank-accounts', { entityId: entity.id, name: 'Euro account', currency: 'EUR' });
  const accounts = await admin.api.listAll<Account>('/accounts', { entity: entity.id });
  const getAccountId = (name: string) => accounts.find(account => account.name === name)?.id ?? '';
  await admin.api.post<unknown, NewJournalEntry>('/journals', {
    entityId: entity.id,
    date: '2026-03-02',
    post: true,
    lines: [
      { accountId: getAccountId('Euro account'), debit: '1000', currency: 'EUR', fxRate: '1.10' },
      { accountId: getAccountId('Share capital'), credit: '1100' },
    ],
  });

  await signIn(admin, '/books/revaluation?month=2026-03');
  await page.getByRole('button', { name: 'Enter the rate' }).click();
  await page.getByLabel('Rate', { exact: true }).fill('1.15');
  await page.getByRole('button', { name: 'Save rate' }).click();
  await expect(page.getByText('Unrealized gain at 31 Mar 2026')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Post revaluation' }).click();
  await expect(page.getByText('An unrealized gain of $50.00 is posted on 31 Mar 2026')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('Up to date')).toBeVisible();

  await page.goto('/reports/exchange-gains?from=2026-03-01&to=2026-03-31');
  await expect(page.getByText('JE-0002 Revaluation of March 2026')).toBeVisible();
});
