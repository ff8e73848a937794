import type { Party, PartyKind } from '../../api/generated/api.schemas';

export const PARTY_KIND_LABELS: Record<PartyKind, string> = {
  customer: 'Customer',
  vendor: 'Vendor',
  contractor: 'Contractor',
  employee: 'Employee',
};

const SALES = {
  side: 'sales',
  viewPermission: 'invoices.view',
  payPermission: 'invoices.pay',
  listRoute: 'Invoices',
  documentRoute: 'Invoice',
  newDocumentRoute: 'NewInvoice',
  newDocumentLabel: 'New invoice',
  paymentLabel: 'Receive payment',
  openDocumentsTitle: 'Open invoices',
  balanceLabel: 'Owes you',
} as const;

const PURCHASES = {
  side: 'purchases',
  viewPermission: 'bills.view',
  payPermission: 'bills.pay',
  listRoute: 'Bills',
  documentRoute: 'Bill',
  newDocumentRoute: 'NewBill',
  newDocumentLabel: 'New bill',
  paymentLabel: 'Pay',
  openDocumentsTitle: 'Open bills',
  balanceLabel: 'You owe',
} as const;

/** The routes, permissions and words that differ between a customer and anyone who is paid. */
export function getPartySide(party: Pick<Party, 'kind'> | undefined) {
  return party?.kind === 'customer' ? SALES : PURCHASES;
}

export function formatTerms(dayCount: number | null | undefined): string | undefined {
  if (dayCount == null) {
    return undefined;
  }
  return dayCount === 0 ? 'Due on receipt' : `Net ${dayCount}`;
}
