import type { Locator, Page } from '@playwright/test';
import type { ApiMember } from '../../dev/api/organizations';
import type { Account, Entity, NewSpendRequest, Party, SpendRequestDetail } from '../../src/api/generated/api.schemas';
import { getToday } from '../../src/utils/dates';
import { expect, expectAccessible, test } from '../support';
import { chooseOption, getButton } from '../support/journalEditor';
import { createStockedProduct, draftSale } from '../support/stock';

function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

async function approvePurchase(requester: ApiMember, approver: ApiMember, entity: Entity): Promise<SpendRequestDetail> {
  const [account] = await approver.api.listAll<Account>('/pickers/accounts', { entity: entity.id, search: '6420' });
  const vendor = await approver.api.post<Party>('/parties', {
    entityId: entity.id,
    kind: 'vendor',
    name: 'Lumen Forge',
  });
  const { id } = await requester.api.post<SpendRequestDetail, NewSpendRequest>('/spend', {
    entityId: entity.id,
    type: 'purchase',
    date: getToday(),
    description: 'Brackets',
    vendorId: vendor.id,
    currency: entity.baseCurrency,
    lines: [{ accountId: account.id, amount: '100' }],
  });
  const { version } = await requester.api.post<SpendRequestDetail>(`/spend/${id}/submit`, {});
  return approver.api.post<SpendRequestDetail>(`/spend/${id}/approve`, { version });
}

/** Makes the draft order's only line 10 of Bracket at 10. */
async function editOrderLine(page: Page, isPhone: boolean): Promise<void> {
  const suffix = isPhone ? '' : ', line 1';
  await getButton(page, 'Edit').click();
  if (isPhone) {
    await page.getByRole('heading', { name: 'Edit PO-0001' }).waitFor();
    await getVisibleText(page, 'Brackets').click();
  }
  await getButton(page, `Product${suffix}`).click();
  await chooseOption(page, 'Product', 'Bracket');
  await page.getByLabel(`Quantity${suffix}`, { exact: true }).fill('10');
  await page.getByLabel(`Unit cost${suffix}`, { exact: true }).fill('10');
  if (isPhone) {
    await getButton(page, 'Done').click();
  }
  await getButton(page, 'Save order').click();
}

test('a request is ordered, received, billed, sold and partly returned', async ({
  page,
  organization,
  signIn,
  isPhone,
}) => {
  test.slow();
  const { admin, entity } = organization;
  const product = await createStockedProduct(admin, entity);
  const request = await approvePurchase(await organization.addMember('staff'), admin, entity);
  await signIn(admin, `/spend/${request.id}`);

  await getButton(page, 'Create purchase order').click();
  await editOrderLine(page, isPhone);
  await getButton(page, 'Send order').click();
  await getButton(page, 'Mark as sent').click();

  await getButton(page, 'Receive goods').click();
  await expect(page.getByLabel('Quantity received, Bracket')).toHaveValue('10');
  await expectAccessible(page);
  await getButton(page, 'Post receipt').click();

  await getButton(page, 'Enter bill').click();
  await getButton(page, 'Create draft').click();
  await expect(getVisibleText(page, 'Matches')).toBeVisible();
  await getButton(page, 'Post').click();
  await getButton(page, 'Post bill').click();
  await expect(page.getByRole('heading', { name: 'Bill BILL-0001' })).toBeVisible();

  const invoice = await draftSale(admin, product, '4');
  await page.goto(`/sales/invoices/${invoice.id}`);
  await getButton(page, 'Post').click();
  await getButton(page, 'Post invoice').click();
  await expect(getVisibleText(page, 'Shipped from')).toBeVisible();

  await page.goto(`/sales/invoices/new?originalId=${invoice.id}`);
  if (isPhone) {
    await getVisibleText(page, /^4 × /).click();
  }
  await page.getByLabel(isPhone ? 'Quantity' : 'Quantity, line 1', { exact: true }).fill('1');
  if (isPhone) {
    await getButton(page, 'Done').click();
  }
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, 'Returned to')).toBeVisible();

  await page.goto('/reports/inventory-valuation');
  await expect(getVisibleText(page, 'Bracket')).toBeVisible();
  await expect(getVisibleText(page, /^\$?70\.00/)).toBeVisible();
  await expectAccessible(page);
});
