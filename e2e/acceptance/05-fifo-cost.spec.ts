import type { NewStockOperation } from '../../src/api/generated/api.schemas';
import { getToday } from '../../src/utils/dates';
import { expect, expectAccessible, test } from '../support';
import { getButton } from '../support/journalEditor';
import { createStockedProduct, draftSale } from '../support/stock';

test('selling 7 from layers of 5 at 10 and 5 at 12 posts a cost of 74', async ({ page, organization, signIn }) => {
  const { admin, entity } = organization;
  const product = await createStockedProduct(admin, entity);
  for (const unitCost of ['10', '12']) {
    await admin.api.post<unknown, NewStockOperation>('/stock-operations', {
      entityId: entity.id,
      kind: 'opening',
      date: getToday(),
      lines: [{ productId: product.id, qty: '5', unitCost }],
    });
  }
  const invoice = await draftSale(admin, product, '7');
  await signIn(admin, `/sales/invoices/${invoice.id}`);

  await getButton(page, 'Post').click();
  await getButton(page, 'Post invoice').click();
  await page.getByText('Open entry').filter({ visible: true }).click();
  await expect(page.getByText('5010 Cost of goods sold').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/^74\.00/).filter({ visible: true })).toHaveCount(2);

  await page.goto(`/inventory/products/${product.id}`);
  await expect(page.getByText('3 at $12.00')).toBeVisible();
  await expectAccessible(page);
});
