import { useQuery } from '@tanstack/react-query';
import type { DocumentSide } from '../../api/generated/api.schemas';
import * as bills from '../../api/generated/bills';
import * as invoices from '../../api/generated/invoices';
import { useOrganization } from '../../hooks/useOrganization';

const SALES = {
  title: 'Invoices',
  documentName: 'Invoice',
  creditName: 'Credit note',
  partyKind: 'customer',
  partyLabel: 'Customer',
  referenceLabel: 'Order number',
  accountType: 'income',
  recordType: 'invoice',
  importKind: 'open-invoices',
  icon: 'file-document-outline',
  emptyMessage: "Bill a customer and follow the invoice until it's paid.",
  routes: {
    list: 'Invoices',
    create: 'NewInvoice',
    detail: 'Invoice',
    edit: 'EditInvoice',
    recurring: 'RecurringInvoices',
  },
  permissions: { create: 'invoices.create', post: 'invoices.post' },
  api: {
    getListKey: invoices.getListInvoicesQueryKey,
    getRecordKey: invoices.getGetInvoiceQueryKey,
    listDocuments: invoices.listInvoices,
    getDocument: invoices.getInvoice,
    previewDocument: invoices.previewInvoice,
    createDocument: invoices.createInvoice,
    updateDocument: invoices.updateInvoice,
    deleteDocument: invoices.deleteInvoice,
    duplicateDocument: invoices.duplicateInvoice,
    postDocument: invoices.postInvoice,
    voidDocument: invoices.voidInvoice,
  },
} as const;

const PURCHASES = {
  title: 'Bills',
  documentName: 'Bill',
  creditName: 'Vendor credit',
  partyKind: 'vendor',
  partyLabel: 'Vendor',
  referenceLabel: "Vendor's number",
  accountType: 'expense',
  recordType: 'bill',
  importKind: 'open-bills',
  icon: 'clipboard-text-outline',
  emptyMessage: "Enter or scan a vendor's bill, and see what is due when.",
  routes: { list: 'Bills', create: 'NewBill', detail: 'Bill', edit: 'EditBill', recurring: 'RecurringBills' },
  permissions: { create: 'bills.create', post: 'bills.post' },
  api: {
    getListKey: bills.getListBillsQueryKey,
    getRecordKey: bills.getGetBillQueryKey,
    listDocuments: bills.listBills,
    getDocument: bills.getBill,
    previewDocument: bills.previewBill,
    createDocument: bills.createBill,
    updateDocument: bills.updateBill,
    deleteDocument: bills.deleteBill,
    duplicateDocument: bills.duplicateBill,
    postDocument: bills.postBill,
    voidDocument: bills.voidBill,
  },
} as const;

/** Invoices and bills share their screens. This is everything in which the two differ. */
export const DOCUMENT_SIDES = { sales: SALES, purchases: PURCHASES } satisfies Record<DocumentSide, unknown>;

export function getRouteSide(routeName: string): DocumentSide {
  return Object.values<string>(SALES.routes).includes(routeName) ? 'sales' : 'purchases';
}

export function useDocument(side: DocumentSide, id: string) {
  const { orgId } = useOrganization();
  const { api } = DOCUMENT_SIDES[side];
  return useQuery({
    queryKey: api.getRecordKey(orgId, id),
    queryFn: ({ signal }) => api.getDocument(orgId, id, undefined, signal),
  });
}
