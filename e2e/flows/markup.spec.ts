import type { Account, Document, DocumentInput, Party } from '../../src/api/generated/api.schemas';
import { getToday } from '../../src/utils/dates';
import { expect, test } from '../support';

const NAME = `=SUM(A1) <b>"O'Neil"</b> &amp; Co`;
const DESCRIPTION = '<img src="x" onerror="alert(1)">\nSecond line';

test('markup, formulas, quotes and line breaks stay text on screens', async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  test.skip(isPhone, 'Both sizes render text through the same components.');
  const { admin, entity } = organization;
  const [account] = await admin.api.listAll<Account>('/pickers/accounts', { entity: entity.id, search: '4020' });
  const customer = await admin.api.post<Party>('/parties', { entityId: entity.id, kind: 'customer', name: NAME });
  await admin.api.post<Document, DocumentInput>('/invoices', {
    entityId: entity.id,
    partyId: customer.id,
    date: getToday(),
    lines: [{ description: DESCRIPTION, qty: '1', unitPrice: '100', accountId: account.id }],
  });

  await signIn(admin, '/sales/invoices');
  await page.getByText(NAME, { exact: true }).click();

  await expect(page.getByText(DESCRIPTION)).toBeVisible();
  await expect(page.locator('b, img[src="x"]')).toHaveCount(0);
});
