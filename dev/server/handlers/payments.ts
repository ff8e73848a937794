import type { Document, Payment, PickerPage } from '../../../src/api/generated/api.schemas';
import { EURO_CUSTOMER, OPEN_INVOICE } from '../documentFixtures';
import type { InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';
import { registerDocumentHandlers } from './documents';

const CHECKING = { id: 'bank-1', name: 'Checking', code: 'USD' };

export const PAYMENT: Payment = {
  id: 'payment-1',
  entityId: OPEN_INVOICE.entityId,
  side: 'sales',
  kind: 'payment',
  status: 'posted',
  number: 'RCP-0007',
  partyId: OPEN_INVOICE.partyId,
  party: OPEN_INVOICE.party,
  date: '2026-03-20',
  currency: 'EUR',
  amount: '1000.00',
  fxRate: '1.12',
  baseAmount: '1120.00',
  realizedGain: '20.00',
  bank: { account: CHECKING, method: 'bank_transfer', currency: 'USD', amount: '1120.00', fee: '0.00' },
  allocations: [{ docId: OPEN_INVOICE.id, kind: 'standard', number: 'INV-0042', amount: '1000.00' }],
  entryId: 'entry-2',
  version: 1,
  allowedActions: ['void'],
};

/** Serves `documents` as the open ones, with one bank account. Every preview and write answers with `PAYMENT`. */
export function registerPaymentHandlers(server: InMemoryServer, documents: Document[], payments = [PAYMENT]): void {
  const options: Record<string, PickerPage['items']> = { customers: [EURO_CUSTOMER], 'bank-accounts': [CHECKING] };
  registerDocumentHandlers(server, { documents });
  for (const collection of ['invoices', 'bills']) {
    server.on(`GET /orgs/:orgId/${collection}`, request => {
      const isCredit = String(request.query.isCredit) === 'true';
      const matches = documents.filter(({ kind }) => (kind !== 'standard') === isCredit);
      return { ...getPage(matches, request), totals: [] };
    });
  }
  server.on('GET /orgs/:orgId/pickers/:kind', request => getPage(options[request.params.kind] ?? [], request));
  server.on('GET /orgs/:orgId/payments', request => getPage(payments, request));
  server.on('GET /orgs/:orgId/payments/:id', () => payments[0]);
  server.on('POST /orgs/:orgId/payment-runs', () => ({ payments }));
  for (const path of ['payments', 'payments/preview', 'payments/:id/void', 'credit-applications', 'write-offs']) {
    server.on(`POST /orgs/:orgId/${path}`, () => PAYMENT);
  }
}
