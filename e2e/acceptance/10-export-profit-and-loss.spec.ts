import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from '../support';
import { postEntries } from '../support/entries';

async function downloadExport(page: Page, format: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: format }).click();
  return readFile(await (await download).path());
}

test('Profit & Loss has the same totals on screen, in CSV and in XLSX', async ({ page, organization, signIn }) => {
  await postEntries(organization.admin, organization.entity, [
    { date: '2026-03-05', memo: 'Sale', debit: '1010', credit: '4010', amount: '12500.75' },
    { date: '2026-03-12', memo: 'Subcontractor', debit: '5030', credit: '1010', amount: '4200.10' },
    { date: '2026-03-20', memo: 'Rent', debit: '6110', credit: '1010', amount: '1800.00' },
  ]);
  const expectedTotals = [
    { label: 'Total revenue', text: '12,500.75', value: 12500.75 },
    { label: 'Gross profit', text: '8,300.65', value: 8300.65 },
    { label: 'Net income', text: '6,500.65', value: 6500.65 },
  ];
  await signIn(organization.admin, '/reports/profit-and-loss?from=2026-03-01&to=2026-03-31');
  for (const { label, text } of expectedTotals) {
    await expect(page.getByRole('row', { name: label })).toContainText(text);
  }

  const csvLines = (await downloadExport(page, 'CSV')).toString().split('\r\n');
  const sheetRows = await readSheet(await downloadExport(page, 'Excel'));
  for (const { label, value } of expectedTotals) {
    expect(csvLines).toContain(`${label},${value}`);
    expect(sheetRows).toContainEqual([label, value]);
  }
});
