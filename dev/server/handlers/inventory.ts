import type { PickerPage, ProductStock } from '../../../src/api/generated/api.schemas';
import type { InMemoryServer } from '../InMemoryServer';
import { BRACKET, MAIN_WAREHOUSE, OVERPRICED_MATCH, PARTIAL_ORDER, RECEIPT } from '../inventoryFixtures';
import { getPage } from '../pagination';

/** Serves one warehouse, one order and its receipt. Every posted operation becomes that receipt. */
export function registerInventoryHandlers(server: InMemoryServer, products: ProductStock[] = [BRACKET]): void {
  const options: Record<string, PickerPage['items']> = { warehouses: [MAIN_WAREHOUSE], products };
  const valuationRows = products.map(({ id, onHand }) => ({ key: id, values: { quantity: onHand } }));
  server.on('GET /orgs/:orgId/pickers/:kind', request => getPage(options[request.params.kind] ?? [], request));
  server.on('GET /orgs/:orgId/products', request => ({ ...getPage(products, request), totals: [] }));
  server.on('GET /orgs/:orgId/products/:id', () => products[0]);
  server.on('GET /orgs/:orgId/reports/inventory-valuation', () => ({ rows: valuationRows }));
  server.on('GET /orgs/:orgId/purchase-orders/:id', () => PARTIAL_ORDER);
  server.on('GET /orgs/:orgId/stock-operations/:id', () => RECEIPT);
  server.on('GET /orgs/:orgId/bills/:id/match', () => OVERPRICED_MATCH);
  for (const path of ['stock-operations', 'stock-operations/:id/returns', 'purchase-orders/:id/receipts']) {
    server.on(`POST /orgs/:orgId/${path}`, () => RECEIPT);
  }
}
