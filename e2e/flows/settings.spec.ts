import type { JournalEntryPage } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';
import { fillLines, getButton } from '../support/journalEditor';

test('a chosen format applies to a report that is already open', async ({ page, organization, signIn, isPhone }) => {
  const { admin, entity } = organization;
  await postEntries(admin, entity, [
    { date: '2026-03-04', memo: 'Sale', debit: '1010', credit: '4010', amount: '1234.50' },
  ]);
  await signIn(admin, '/reports/profit-and-loss?from=2026-03-01&to=2026-03-20');
  await expect(page.getByText('1,234.50', { exact: true }).first()).toBeVisible();

  if (isPhone) {
    await getButton(page, 'Open menu').click();
  }
  await page.getByRole('navigation', { name: 'Menu' }).getByText('Settings', { exact: true }).click();
  await getButton(page, /^Dates and numbers/).click();
  await page.getByRole('radio', { name: /^31\.12\./ }).click();
  await page.getByRole('radio', { name: '1.234.567,89' }).click();
  await expectAccessible(page);
  await page.goBack();
  await expect(getButton(page, /^Dates and numbers.*1\.234\.567,89/)).toBeVisible();
  await expectAccessible(page);
  await page.goBack();

  await expect(page.getByText('1.234,50', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('01.03.2026 – 20.03.2026').first()).toBeVisible();
});

test('typed dates and amounts follow the chosen formats', async ({ page, organization, signIn, isPhone }) => {
  const { admin, entity } = organization;
  await signIn(admin, '/settings/formats');
  await page.getByRole('radio', { name: /^31\/12\// }).click();
  const saving = page.waitForResponse(response => response.request().postData()?.includes('point_comma') ?? false);
  await page.getByRole('radio', { name: '1.234.567,89' }).click();
  await saving;

  await page.goto('/books/journals/new');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(/^\d\d\/\d\d\/\d{4}$/);
  await page.getByLabel('Date', { exact: true }).fill('4/3/2026');
  await fillLines(page, isPhone, [
    { account: '6110', side: 'Debit', amount: '1.250' },
    { account: '1010', side: 'Credit', amount: '1250,00' },
  ]);
  await getButton(page, 'Save draft').click();

  await expect
    .poll(async () => (await admin.api.get<JournalEntryPage>('/journals', { entity: entity.id })).items)
    .toMatchObject([{ date: '2026-03-04', total: '1250.00' }]);
});

test('a device that is signed out from Settings loses access', async ({ page, organization, signIn, openPageAs }) => {
  const otherDevice = await openPageAs(organization.admin, '/settings');
  await expect(otherDevice.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await signIn(organization.admin, '/settings');
  await getButton(page, /^Signed-in devices/).click();
  await getButton(page, 'Sign out other devices').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('Your other devices were signed out.')).toBeVisible();

  await otherDevice.reload();
  await expect(otherDevice.getByLabel('Work e-mail')).toBeVisible();
});
