import { getTodayInTimeZone } from '../../src/utils/timeZones';
import { expect, expectAccessible, test } from '../support';
import { postEntries } from '../support/entries';

const SALE = { date: '2026-03-05', memo: 'Sale to Alder Clinics', debit: '1010', credit: '4010', amount: '1000.00' };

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
