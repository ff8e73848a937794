import type { ApiMember } from '../../dev/api/organizations';
import type {
  Document,
  DocumentInput,
  Entity,
  Party,
  Product,
  ProductInput,
} from '../../src/api/generated/api.schemas';
import { getToday } from '../../src/utils/dates';

/** Creates the warehouse Main and the stocked product Bracket, which sells at 20 and is bought at 10. */
export async function createStockedProduct({ api }: ApiMember, entity: Entity): Promise<Product> {
  await api.post('/warehouses', { entityId: entity.id, name: 'Main' });
  return api.post<Product, ProductInput>('/products', {
    entityId: entity.id,
    name: 'Bracket',
    kind: 'stocked',
    price: '20',
    purchaseCost: '10',
  });
}

/** Saves a draft invoice for `qty` of the product to a new customer. */
export async function draftSale({ api }: ApiMember, product: Product, qty: string): Promise<Document> {
  const { id: productId, entityId, name, incomeAccount } = product;
  const customer = await api.post<Party>('/parties', { entityId, kind: 'customer', name: 'Alder Clinics' });
  return api.post<Document, DocumentInput>('/invoices', {
    entityId,
    partyId: customer.id,
    date: getToday(),
    lines: [{ description: name, qty, unitPrice: '20', accountId: incomeAccount?.id ?? '', productId }],
  });
}
