import { subDays } from 'date-fns';
import type {
  Document,
  DocumentInput,
  NamedRecord,
  NewGoodsReceipt,
  NewPayment,
  NewStockOperation,
  NewVendorReturn,
  PurchaseOrder,
  PurchaseOrderInput,
  StockOperation,
} from '../../../src/api/generated/api.schemas';
import type { ApiClient } from '../../api/ApiClient';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { formatApiDate } from '../calendar';
import { PRODUCTS, type ProductCode } from '../catalog';
import { forEachEntity, type DemoEntity } from '../context';

type Quantities = Partial<Record<ProductCode, number>>;

interface Stockroom {
  api: ApiClient;
  entity: DemoEntity;
  warehouseId: string;
  getDate: (ageDays: number) => string;
}

function listLines({ entity }: Stockroom, quantities: Quantities) {
  return PRODUCTS.filter(({ code }) => code in quantities).map(product => ({
    ...product,
    productId: entity.products.get(product.code),
    qty: String(quantities[product.code]),
  }));
}

function postOperation(
  stockroom: Stockroom,
  ageDays: number,
  quantities: Quantities,
  fields: Pick<NewStockOperation, 'kind'> & Partial<NewStockOperation>,
) {
  const { api, entity, warehouseId, getDate } = stockroom;
  const lines = listLines(stockroom, quantities).map(({ productId, qty, unitCost }) => ({
    productId,
    qty,
    unitCost: fields.kind === 'opening' ? String(unitCost - 2) : undefined,
  }));
  return api.post<StockOperation, NewStockOperation>('/stock-operations', {
    entityId: entity.id,
    warehouseId,
    date: getDate(ageDays),
    lines,
    ...fields,
  });
}

function createOrder(stockroom: Stockroom, ageDays: number, vendorCode: string, quantities: Quantities) {
  const { api, entity, warehouseId, getDate } = stockroom;
  return api.post<PurchaseOrder, PurchaseOrderInput>('/purchase-orders', {
    entityId: entity.id,
    vendorId: entity.vendors.get(vendorCode),
    warehouseId,
    date: getDate(ageDays),
    expectedDate: getDate(ageDays - 14),
    lines: listLines(stockroom, quantities).map(({ productId, qty, unitCost }) => ({
      productId,
      qty,
      unitCost: String(unitCost),
    })),
  });
}

async function sendOrder(stockroom: Stockroom, ageDays: number, vendorCode: string, quantities: Quantities) {
  const { id } = await createOrder(stockroom, ageDays, vendorCode, quantities);
  return stockroom.api.post<PurchaseOrder>(`/purchase-orders/${id}/send`, {});
}

function receiveOrder({ api, getDate }: Stockroom, ageDays: number, order: PurchaseOrder, share = 1) {
  const lines = order.lines.map(line => ({ orderLineId: line.id, qty: String(Number(line.qty) * share) }));
  return api.post<StockOperation, NewGoodsReceipt>(`/purchase-orders/${order.id}/receipts`, {
    date: getDate(ageDays),
    lines,
  });
}

function draftBill({ api, getDate }: Stockroom, ageDays: number, order: PurchaseOrder, reference: string) {
  return api.post<Document>(`/purchase-orders/${order.id}/bills`, { date: getDate(ageDays), reference });
}

async function sellStock(stockroom: Stockroom, ageDays: number, quantities: Quantities) {
  const { api, entity, warehouseId, getDate } = stockroom;
  const accountId = entity.accounts.get(ACCOUNT_CODES.productSales);
  const { id } = await api.post<Document, DocumentInput>('/invoices', {
    entityId: entity.id,
    partyId: entity.customers.get(entity.profile.customers[0].code),
    warehouseId,
    date: getDate(ageDays),
    lines: listLines(stockroom, quantities).map(({ productId, qty, name, unitPrice }) => ({
      productId,
      qty,
      accountId,
      description: name,
      unitPrice: String(unitPrice),
    })),
  });
  return api.post<Document>(`/invoices/${id}/post`, {});
}

function payDocument(
  { entity, getDate }: Stockroom,
  api: ApiClient,
  ageDays: number,
  { id, total, currency }: Document,
) {
  return api.post<unknown, NewPayment>('/payments', {
    entityId: entity.id,
    date: getDate(ageDays),
    amount: total,
    currency,
    bankAccountId: entity.bankAccounts.get(ACCOUNT_CODES.operatingAccount),
    allocations: [{ docId: id, amount: total }],
  });
}

/** A transfer, a job issue, a count, a return, a bill above its order's price, and orders at every stage. */
async function loadRecentActivity(stockroom: Stockroom) {
  const { api, entity, getDate } = stockroom;
  const van = await api.post<NamedRecord>('/warehouses', { entityId: entity.id, name: 'Service van', code: 'VAN' });
  const jobId = entity.jobs.get(entity.profile.jobs[entity.profile.jobs.length - 1].code);
  await postOperation(
    stockroom,
    24,
    { 'LP-600': 12, 'OS-20': 15 },
    { kind: 'transfer', destinationWarehouseId: van.id },
  );
  await postOperation(stockroom, 20, { 'LP-600': 8, 'OS-20': 6 }, { kind: 'job_issue', warehouseId: van.id, jobId });

  const order = await sendOrder(stockroom, 19, 'V-MER', { 'OS-20': 60, 'GW-4': 4 });
  const receipt = await receiveOrder(stockroom, 12, order, 0.5);
  await api.post<unknown, NewVendorReturn>(`/stock-operations/${receipt.id}/returns`, {
    date: getDate(11),
    note: 'Cracked lenses',
    lines: [{ receiptLineId: receipt.lines[0].id, qty: '2' }],
  });
  const bill = await draftBill(stockroom, 9, order, 'MI-20931');
  await api.patch(`/bills/${bill.id}`, { ...bill, lines: [{ ...bill.lines[0], unitPrice: '26.50' }, bill.lines[1]] });

  await postOperation(stockroom, 5, { 'EM-3': 9, 'HB-150': 26 }, { kind: 'count', note: 'Cycle count, aisle B' });
  await sendOrder(stockroom, 4, 'V-LUM', { 'LP-600': 80 });
  await createOrder(stockroom, 1, 'V-LUM', { 'EM-3': 30, 'EV-22': 2 });
}

export const loadInventory = forEachEntity(async ({ members, entities, today }, entity) => {
  const { api } = members.staff;
  const warehouse = await api.post<NamedRecord>('/warehouses', {
    entityId: entity.id,
    name: 'Main warehouse',
    code: 'MAIN',
  });
  const stockroom: Stockroom = {
    api,
    entity,
    warehouseId: warehouse.id,
    getDate: ageDays => formatApiDate(subDays(today, ageDays)),
  };
  const openingQuantities = { 'LP-600': 90, 'HB-150': 20, 'OS-20': 70, 'GW-4': 6, 'EM-3': 24, 'EV-22': 3 };
  await postOperation(stockroom, 110, openingQuantities, { kind: 'opening' });

  const invoice = await sellStock(stockroom, 84, { 'LP-600': 40, 'EM-3': 14 });
  await payDocument(stockroom, members.accountant.api, 58, invoice);
  const order = await sendOrder(stockroom, 70, 'V-LUM', { 'LP-600': 60, 'HB-150': 16 });
  await receiveOrder(stockroom, 57, order);
  const { id } = await draftBill(stockroom, 55, order, 'LF-77310');
  await payDocument(stockroom, members.accountant.api, 28, await api.post<Document>(`/bills/${id}/post`, {}));
  await sellStock(stockroom, 26, { 'LP-600': 36, 'HB-150': 10, 'EV-22': 2 });
  if (entity === entities[0]) {
    await loadRecentActivity(stockroom);
  }
});
