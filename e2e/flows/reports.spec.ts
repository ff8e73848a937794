import { getTodayInTimeZone } from '../../src/utils/timeZones';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';

const SALE = { date: '2026-03-05', memo: 'Sale to Alder Clinics', debit: '1010', credit: '4010', amount: '1000.00' };
const MARCH_REPORT_PATH = '/reports/profit-and-loss?from=2026-03-01&to=2026-03-31';

test('a Command center tile opens the report behind it', async ({ page, organization, signIn }) => {
  const date = getTodayInTimeZone(organization.entity.timeZone);
  await postEntries(organization.admin, organization.entity, [{ ...SALE, date }]);
  await signIn(organization.admin);
  const cashTile = page.getByRole('button', { name: /^Cash \$1,000/i });
  await expect(cashTile).toBeVisible();
  await expectAccessible(page);

  await cashTile.click();
  await expect(page.getByRole('row', { name: 'Total cash and bank' })).toContainText('1,000.00');
  await expectAccessible(page);
});

test('a consolidated figure drills down to its entry', async ({ page, organization, signIn }) => {
  const subsidiary = await organization.addEntity({ name: 'Acme GmbH', baseCurrency: 'EUR', country: 'DE' });
  await organization.admin.api.post('/fx', { date: '2026-03-02', base: 'EUR', quote: 'USD', rate: '1.10' });
  await postEntries(organization.admin, subsidiary, [SALE]);
  await signIn(organization.admin, MARCH_REPORT_PATH);

  await page.getByRole('button', { name: '4010 Product sales, Mar 2026: 1,100.00' }).click();
  await page.getByRole('button', { name: 'Acme GmbH (EUR), In own currency: 1,000.00' }).click();
  await page.getByText(SALE.memo).click();
  await expect(page.getByRole('heading', { name: /JE-0001/ })).toBeVisible();
});

test('a missing rate leads to Currencies', async ({ page, organization, signIn }) => {
  const subsidiary = await organization.addEntity({ name: 'Acme GmbH', baseCurrency: 'EUR', country: 'DE' });
  await postEntries(organization.admin, subsidiary, [SALE]);
  await signIn(organization.admin, MARCH_REPORT_PATH);

  await expect(page.getByText('There is no EUR to USD rate on or before 31 Mar 2026.')).toBeVisible();
  await page.getByRole('button', { name: 'Open Currencies' }).click();
  await expect(page.getByRole('heading', { name: 'Currencies' })).toBeVisible();
});
