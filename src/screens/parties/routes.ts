import type { AreaRoutes } from '../../navigation/types';

export type PartyListParams = { view?: string; open?: string } | undefined;

export type PartyParams = {
  Customers: PartyListParams;
  Vendors: PartyListParams;
  NewParty: { kind?: string; entityId?: string } | undefined;
  Party: { id: string };
  EditParty: { id: string };
  PartyStatement: { id: string; from?: string; to?: string; currency?: string };
};

const PARTY_RECORD = { parent: 'Customers', hidesTabBar: true } as const;

// prettier-ignore
export const partyRoutes: AreaRoutes<PartyParams> = {
  Customers: { path: 'sales/customers', title: 'Customers', permissions: ['parties.view'], load: () => import('./CustomersScreen') },
  Vendors: { path: 'purchases/vendors', title: 'Vendors', permissions: ['parties.view'], load: () => import('./VendorsScreen') },
  NewParty: { ...PARTY_RECORD, path: 'contacts/new', title: 'New contact', permissions: ['parties.create'], load: () => import('./NewPartyScreen') },
  Party: { ...PARTY_RECORD, path: 'contacts/:id', title: 'Contact', permissions: ['parties.view'], load: () => import('./PartyScreen') },
  EditParty: { ...PARTY_RECORD, path: 'contacts/:id/edit', title: 'Edit contact', permissions: ['parties.edit'], load: () => import('./EditPartyScreen') },
  PartyStatement: { ...PARTY_RECORD, path: 'contacts/:id/statement', title: 'Statement of account', permissions: ['invoices.view', 'bills.view'], load: () => import('./PartyStatementScreen') },
};
