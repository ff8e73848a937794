import type {
  OrderMatch,
  ProductStock,
  PurchaseOrderDetail,
  StockOperation,
} from '../../src/api/generated/api.schemas';
import { US_ENTITY } from './fixtures';

export const MAIN_WAREHOUSE = { id: 'warehouse-main', entityId: US_ENTITY.id, name: 'Main' };

export const BRACKET: ProductStock = {
  id: 'product-bracket',
  entityId: US_ENTITY.id,
  name: 'Bracket',
  code: 'BR-1',
  kind: 'stocked',
  currency: 'USD',
  price: '20',
  incomeAccount: { id: 'account-product-sales', code: '4010', name: 'Product sales' },
  active: true,
  version: 1,
  allowedActions: ['edit'],
  onHand: '10',
  onOrder: '0',
  value: '100.00',
  needsReorder: false,
};

const ORDER_LINE = {
  account: { id: 'account-cogs', code: '5010', name: 'Cost of goods sold' },
  isStocked: true,
  qty: '10',
  unitCost: '10.00',
  amount: '100.00',
  returnedQty: '0',
  billedQty: '0',
};

/** 4 of 10 brackets and none of 10 hinges have arrived. */
export const PARTIAL_ORDER: PurchaseOrderDetail = {
  id: 'order-1',
  entityId: US_ENTITY.id,
  number: 'PO-0001',
  status: 'partial',
  vendorId: 'vendor-lumen',
  vendor: { id: 'vendor-lumen', name: 'Lumen Forge' },
  warehouse: MAIN_WAREHOUSE,
  date: '2026-03-01',
  currency: 'USD',
  total: '200.00',
  lines: [
    { ...ORDER_LINE, id: 'line-bracket', description: 'Bracket', receivedQty: '4' },
    { ...ORDER_LINE, id: 'line-hinge', description: 'Hinge', receivedQty: '0' },
  ],
  version: 2,
  allowedActions: ['receive', 'bill', 'close'],
  operations: [],
  bills: [],
};

export const RECEIPT: StockOperation = {
  id: 'operation-1',
  entityId: US_ENTITY.id,
  kind: 'receipt',
  number: 'GRN-0001',
  status: 'posted',
  date: '2026-03-02',
  warehouse: MAIN_WAREHOUSE,
  currency: 'USD',
  value: '40.00',
  lines: [{ id: 'receipt-line-1', description: 'Bracket', qty: '4', returnableQty: '4', value: '40.00' }],
  allowedActions: ['return', 'void'],
};

/** The bill charges 11 for what was ordered at 10. */
export const OVERPRICED_MATCH: OrderMatch = {
  tolerance: { pricePercent: '2', quantityPercent: '0', version: 1 },
  lines: [
    {
      order: { id: PARTIAL_ORDER.id, name: PARTIAL_ORDER.number },
      description: 'Bracket',
      orderedQty: '10',
      orderPrice: '10.00',
      receivedQty: '4',
      previouslyBilledQty: '0',
      billedQty: '4',
      billedPrice: '11.00',
      hasPriceDifference: true,
      hasQuantityDifference: false,
    },
  ],
};
