import type { Party, PartyAccount } from '../../src/api/generated/api.schemas';
import { US_ENTITY } from './fixtures';

export const CUSTOMER: Party = {
  id: 'party-alder',
  entityId: US_ENTITY.id,
  kind: 'customer',
  name: 'Alder Clinics',
  email: 'accounts@alder.example',
  currency: 'USD',
  taxIdMask: '•••••6789',
  is1099: false,
  active: true,
  version: 1,
  allowedActions: ['edit', 'reveal_tax_id'],
};

export const CUSTOMER_ACCOUNT: PartyAccount = {
  balance: { currency: 'USD', total: '1250.00', overdue: '1000.00', openCount: 2 },
  openDocuments: [],
  activity: [],
  currencies: ['USD'],
};
