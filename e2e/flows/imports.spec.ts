import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support';

const JOURNAL_EXPORT = [
  'Journal export;;;;',
  '',
  'Journal No;Date;Account;Debit;Credit',
  '1;03.04.2026;6110;2.400,50;',
  '1;03.04.2026;1010;;2.400,50',
  'Total;;;2.400,50;2.400,50',
];

async function chooseFile(page: Page, name: string, rows: string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) });
}

test('an export with ambiguous dates is imported after one question', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/imports');
  await page.getByRole('button', { name: /Journal entries/ }).click();
  await chooseFile(page, 'April.csv', JOURNAL_EXPORT);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: /Day first/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('USD 2,400.50 Dr')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 1 entry' }).click();
  await page.getByRole('button', { name: 'Import now' }).click();
  await expect(page.getByText('1 entry imported')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /April\.csv/ })).toBeVisible();
  const journals = await organization.admin.api.get<{ items: unknown[] }>('/journals');
  expect(journals.items).toMatchObject([{ date: '2026-04-03', total: '2400.50', status: 'posted' }]);
});

test('a faulty file names the row to fix', async ({ page, organization, signIn }) => {
  await signIn(organization.admin, '/imports/accounts');
  await chooseFile(page, 'Chart.csv', ['Code,Name,Type', '6700,Events,Expense', '6710,Gifts,Sundry']);
  await expect(page.getByText('Confirm the columns')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Row 3')).toBeVisible();
  await expect(page.getByText('“Sundry” is not a type.')).toBeVisible();
});
