import type { AreaRoutes } from '../../navigation/types';

export type DocumentListParams = {
  status?: string;
  partyId?: string;
  isCredit?: string;
  currency?: string;
  from?: string;
  to?: string;
  open?: string;
};

export type NewDocumentParams = {
  entityId?: string;
  partyId?: string;
  /** Starts a credit with the lines of this invoice or bill. */
  originalId?: string;
  /** Starts a bill with the lines of this approved request. */
  purchaseRequestId?: string;
  isCredit?: string;
};

export type DocumentParams = {
  Invoices: DocumentListParams | undefined;
  NewInvoice: NewDocumentParams | undefined;
  Invoice: { id: string };
  EditInvoice: { id: string };
  Bills: DocumentListParams | undefined;
  NewBill: NewDocumentParams | undefined;
  Bill: { id: string };
  EditBill: { id: string };
  RecurringInvoices: undefined;
  RecurringBills: undefined;
  InvoiceDetails: { entityId?: string } | undefined;
};

const loadList = () => import('./list/DocumentsScreen');
const loadNew = () => import('./editor/NewDocumentScreen');
const loadDetail = () => import('./detail/DocumentScreen');
const loadEdit = () => import('./editor/EditDocumentScreen');
const loadSchedules = () => import('./recurring/SchedulesScreen');

const INVOICE_RECORD = { parent: 'Invoices', hidesTabBar: true } as const;
const BILL_RECORD = { parent: 'Bills', hidesTabBar: true } as const;

// prettier-ignore
export const documentRoutes: AreaRoutes<DocumentParams> = {
  Invoices: { path: 'sales/invoices', title: 'Invoices', permissions: ['invoices.view'], load: loadList },
  NewInvoice: { ...INVOICE_RECORD, path: 'sales/invoices/new', title: 'New invoice', permissions: ['invoices.create'], load: loadNew },
  Invoice: { ...INVOICE_RECORD, path: 'sales/invoices/:id', title: 'Invoice', permissions: ['invoices.view'], load: loadDetail },
  EditInvoice: { ...INVOICE_RECORD, path: 'sales/invoices/:id/edit', title: 'Edit invoice', permissions: ['invoices.edit'], load: loadEdit },
  InvoiceDetails: { ...INVOICE_RECORD, path: 'sales/invoice-details', title: 'Invoice details', permissions: ['organization.manage'], load: () => import('./delivery/InvoiceDetailsScreen') },
  Bills: { path: 'purchases/bills', title: 'Bills', permissions: ['bills.view'], load: loadList },
  NewBill: { ...BILL_RECORD, path: 'purchases/bills/new', title: 'New bill', permissions: ['bills.create'], load: loadNew },
  Bill: { ...BILL_RECORD, path: 'purchases/bills/:id', title: 'Bill', permissions: ['bills.view'], load: loadDetail },
  EditBill: { ...BILL_RECORD, path: 'purchases/bills/:id/edit', title: 'Edit bill', permissions: ['bills.edit'], load: loadEdit },
  RecurringInvoices: { path: 'sales/recurring', title: 'Recurring invoices', permissions: ['invoices.view'], load: loadSchedules },
  RecurringBills: { path: 'purchases/recurring', title: 'Recurring bills', permissions: ['bills.view'], load: loadSchedules },
};
