import { readFile } from 'node:fs/promises';
import type { CustomReport, NewCustomReport } from '../../src/api/generated/api.schemas';
import { TEMPLATES } from '../../src/screens/customReports/templates';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';
import { getButton, getDialog } from '../support/journalEditor';

test('a report is built with a formula, previewed, saved and exported', async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  const { admin, entity } = organization;
  const date = `${new Date().getFullYear()}-01-01`;
  await postEntries(admin, entity, [{ date, memo: 'Lighting', debit: '1010', credit: '4010', amount: '9000' }]);
  await signIn(admin, '/reports/custom');
  await getButton(page, 'Create first report').click();
  await page.getByRole('button', { name: /^Blank report/ }).click();
  await page.getByLabel('Report name').fill('Commission');

  await getButton(page, 'Add row').click();
  await page.getByRole('button', { name: /^Accounts One total/ }).click();
  await page.getByLabel('Row name').fill('Sales');
  await page.getByLabel('Code ranges').fill('4000-4999');
  await getButton(page, 'Apply').click();

  await getButton(page, 'Add row').click();
  await page.getByRole('button', { name: /^Formula Calculated/ }).click();
  const sheet = getDialog(page, 'Formula row');
  await sheet.getByLabel('Row name').fill('Commission due');
  await sheet.getByLabel('Formula', { exact: true }).fill('0.05 * [Sale]');
  await expect(sheet.getByText('No row with figures is named “Sale”.')).toBeVisible();
  await sheet.getByLabel('Formula', { exact: true }).fill('0.05 * ');
  await getButton(sheet, 'Insert Sales').click();
  await expect(sheet.getByText(/: 450\.00$/)).toBeVisible();
  await getButton(page, 'Apply').click();

  await expect(sheet).toBeHidden();
  await expectAccessible(page);
  if (isPhone) {
    await page.getByRole('tab', { name: 'Preview' }).click();
  }
  await expect(page.getByRole('row', { name: /Commission due/ })).toContainText('450.00');
  await getButton(page, 'Save report').click();

  await expect(page.getByRole('heading', { name: 'Commission' })).toBeVisible();
  if (isPhone) {
    await getButton(page, 'More actions').click();
  }
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^CSV/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Commission due,450.00');
});

test('a shared report shows a viewer only their own entity', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  const otherEntity = await organization.addEntity({ name: 'Acme West' });
  const sale = { date: '2025-03-05', memo: 'Lighting', debit: '1010', credit: '4010' };
  await postEntries(admin, entity, [{ ...sale, amount: '9000' }]);
  await postEntries(admin, otherEntity, [{ ...sale, amount: '700' }]);
  const body = { name: 'Results', isShared: true, definition: TEMPLATES.entities.definition };
  const { id } = await admin.api.post<CustomReport, NewCustomReport>('/custom-reports', body);

  const viewer = await organization.addMember('viewer', { entityIds: [otherEntity.id] });
  await signIn(viewer, `/reports/custom/${id}?from=2025-03-01&to=2025-03-31`);

  await expect(page.getByRole('row', { name: /^Revenue/ })).toHaveText('Revenue700.00700.00');
});
