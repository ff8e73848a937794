import type { NewBankAccount } from '../../src/api/generated/api.schemas';
import { expect, expectAccessible, test } from '../support';
import { postInvoice } from '../support/invoices';
import { getButton } from '../support/journalEditor';

test('an invoice for EUR 1,000 at 1.10 that is paid at 1.12 posts a gain of USD 20', async ({
  page,
  organization,
  signIn,
}) => {
  const { admin, entity } = organization;
  await admin.api.post<unknown, NewBankAccount>('/bank-accounts', {
    entityId: entity.id,
    name: 'Checking',
    currency: 'USD',
  });
  const invoice = await postInvoice(admin, entity, '1000', { currency: 'EUR', fxRate: '1.10' });
  await signIn(admin, `/sales/invoices/${invoice.id}`);

  await getButton(page, 'Record payment').click();
  await expect(getButton(page, 'Bank account: Checking')).toBeVisible();
  await page.getByLabel('Exchange rate', { exact: true }).fill('1.12');
  await expect(page.getByText('Realized exchange gain: $20.00')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Record payment').click();

  await expect(page.getByRole('heading', { name: 'Payment RCP-0001' })).toBeVisible();
  await page.getByText('Open entry').filter({ visible: true }).click();
  await expect(page.getByText(/^\d{4} Realized/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/^20\.00/).filter({ visible: true })).toBeVisible();
});
