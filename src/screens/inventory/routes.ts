import type { AreaRoutes } from '../../navigation/types';

export type InventoryReportParams = { from?: string; to?: string; warehouseId?: string; productId?: string };

export type InventoryParams = {
  Products: { view?: string; warehouseId?: string } | undefined;
  NewProduct: { entityId?: string } | undefined;
  Product: { id: string };
  EditProduct: { id: string };
  ProductMovements: { id: string };
  Warehouses: { view?: string } | undefined;
  StockOperations: { kind?: string; open?: string } | undefined;
  /** `kind` is `opening`, `job_issue` or `transfer`. */
  NewStockOperation: { kind: string; entityId?: string; productId?: string; jobId?: string };
  NewStockCount: { entityId?: string } | undefined;
  StockOperation: { id: string };
  /** `id` is that of the receipt. */
  NewVendorReturn: { id: string };
  PurchaseOrders: { stage?: string; open?: string } | undefined;
  NewPurchaseOrder: { entityId?: string; productId?: string } | undefined;
  PurchaseOrder: { id: string };
  EditPurchaseOrder: { id: string };
  ReceiveOrder: { id: string };
  InventoryValuation: InventoryReportParams | undefined;
  StockMovements: InventoryReportParams | undefined;
  CostOfGoodsSold: InventoryReportParams | undefined;
  UnbilledReceipts: InventoryReportParams | undefined;
  ReorderList: InventoryReportParams | undefined;
};

const PRODUCT = { parent: 'Products', hidesTabBar: true } as const;
const OPERATION = { parent: 'StockOperations', hidesTabBar: true } as const;
const ORDER = { parent: 'PurchaseOrders', hidesTabBar: true } as const;
const REPORT = { parent: 'ReportsHome', load: () => import('./reports/InventoryReportScreen') } as const;

// prettier-ignore
export const inventoryRoutes: AreaRoutes<InventoryParams> = {
  Products: { path: 'inventory/products', title: 'Products and stock', permissions: ['inventory.view'], load: () => import('./products/ProductsScreen') },
  NewProduct: { ...PRODUCT, path: 'inventory/products/new', title: 'New product', permissions: ['products.create'], load: () => import('./products/NewProductScreen') },
  Product: { ...PRODUCT, path: 'inventory/products/:id', title: 'Product', permissions: ['inventory.view'], load: () => import('./products/ProductScreen') },
  EditProduct: { ...PRODUCT, path: 'inventory/products/:id/edit', title: 'Edit product', permissions: ['products.edit'], load: () => import('./products/EditProductScreen') },
  ProductMovements: { ...PRODUCT, path: 'inventory/products/:id/movements', title: 'Movements', permissions: ['inventory.view'], load: () => import('./products/ProductMovementsScreen') },
  Warehouses: { path: 'inventory/warehouses', title: 'Warehouses', permissions: ['inventory.view'], load: () => import('./WarehousesScreen') },

  StockOperations: { path: 'inventory/activity', title: 'Stock activity', permissions: ['inventory.view'], load: () => import('./operations/OperationsScreen') },
  NewStockOperation: { ...OPERATION, path: 'inventory/activity/new', requiredParams: ['kind'], title: 'Move stock', permissions: ['inventory.move', 'inventory.adjust'], load: () => import('./operations/NewOperationScreen') },
  NewStockCount: { ...OPERATION, path: 'inventory/activity/count', title: 'Count stock', permissions: ['inventory.adjust'], load: () => import('./operations/NewCountScreen') },
  StockOperation: { ...OPERATION, path: 'inventory/activity/:id', title: 'Stock activity', permissions: ['inventory.view', 'orders.receive'], load: () => import('./operations/OperationScreen') },
  NewVendorReturn: { ...OPERATION, path: 'inventory/activity/:id/return', title: 'Return to vendor', permissions: ['orders.receive'], load: () => import('./orders/NewVendorReturnScreen') },

  PurchaseOrders: { path: 'inventory/orders', title: 'Purchase orders', permissions: ['orders.view'], load: () => import('./orders/OrdersScreen') },
  NewPurchaseOrder: { ...ORDER, path: 'inventory/orders/new', title: 'New purchase order', permissions: ['orders.manage'], load: () => import('./orders/NewOrderScreen') },
  PurchaseOrder: { ...ORDER, path: 'inventory/orders/:id', title: 'Purchase order', permissions: ['orders.view'], load: () => import('./orders/OrderScreen') },
  EditPurchaseOrder: { ...ORDER, path: 'inventory/orders/:id/edit', title: 'Edit purchase order', permissions: ['orders.manage'], load: () => import('./orders/EditOrderScreen') },
  ReceiveOrder: { ...ORDER, path: 'inventory/orders/:id/receive', title: 'Receive goods', permissions: ['orders.receive'], load: () => import('./orders/ReceiveOrderScreen') },

  InventoryValuation: { ...REPORT, path: 'reports/inventory-valuation', title: 'Inventory valuation', permissions: ['inventory.view'] },
  StockMovements: { ...REPORT, path: 'reports/stock-movements', title: 'Stock movements', permissions: ['inventory.view'] },
  CostOfGoodsSold: { ...REPORT, path: 'reports/cost-of-goods-sold', title: 'Cost of goods sold', permissions: ['inventory.view'] },
  UnbilledReceipts: { ...REPORT, path: 'reports/goods-received-not-invoiced', title: 'Received, not invoiced', permissions: ['orders.view'] },
  ReorderList: { ...REPORT, path: 'reports/items-to-reorder', title: 'Items to reorder', permissions: ['inventory.view'] },
};
