import type { Document, DocumentLine, Party } from '../../src/api/generated/api.schemas';
import { US_ENTITY } from './fixtures';

export const EURO_CUSTOMER: Party = {
  id: 'customer-1',
  entityId: US_ENTITY.id,
  kind: 'customer',
  name: 'Alder Clinics',
  currency: 'EUR',
  paymentTermDays: 14,
  is1099: false,
  active: true,
  version: 1,
  allowedActions: [],
};

export const SERVICE_LINE: DocumentLine = {
  description: 'Installation',
  qty: '8',
  unitPrice: '125',
  discountPercent: '0',
  accountId: 'account-4020',
  account: { id: 'account-4020', code: '4020', name: 'Service revenue' },
  job: { id: 'job-1', name: 'Lakeside' },
  netAmount: '1000.00',
  taxAmount: '0.00',
  billableItemIds: ['time-1'],
};

export const DRAFT_INVOICE: Document = {
  id: 'invoice-1',
  entityId: US_ENTITY.id,
  side: 'sales',
  kind: 'standard',
  status: 'draft',
  partyId: EURO_CUSTOMER.id,
  party: { id: EURO_CUSTOMER.id, name: EURO_CUSTOMER.name },
  date: '2026-03-01',
  dueDate: '2026-03-31',
  currency: 'USD',
  fxRate: '1',
  subtotal: '1000.00',
  total: '1000.00',
  baseTotal: '1000.00',
  balance: '0.00',
  baseBalance: '0.00',
  lines: [SERVICE_LINE],
  taxes: [],
  settlements: [],
  version: 2,
  allowedActions: ['edit', 'attach', 'delete', 'post', 'duplicate'],
};

export const OPEN_INVOICE: Document = {
  ...DRAFT_INVOICE,
  number: 'INV-0042',
  status: 'open',
  balance: '1000.00',
  baseBalance: '1000.00',
  entryId: 'entry-1',
  allowedActions: ['edit', 'attach', 'duplicate', 'credit', 'pay', 'write_off', 'void'],
};

export const DRAFT_BILL: Document = {
  ...DRAFT_INVOICE,
  id: 'bill-1',
  side: 'purchases',
  partyId: 'vendor-1',
  party: { id: 'vendor-1', name: 'Harbor Office Supply' },
  reference: 'H-77',
};
