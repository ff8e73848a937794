import type { AreaRoutes } from '../../navigation/types';

export type LedgerFilterParams = { customerId?: string; jobId?: string; productId?: string; classId?: string };

export type AccountParams = {
  Accounts: { type?: string; status?: string } | undefined;
  NewAccount: { entityId?: string } | undefined;
  EditAccount: { id: string };
  AccountLedger: { accountId: string; entityId?: string; from?: string; to?: string } & LedgerFilterParams;
};

export const accountRoutes: AreaRoutes<AccountParams> = {
  Accounts: {
    path: 'books/accounts',
    title: 'Chart of accounts',
    permissions: ['accounts.view'],
    load: () => import('./AccountsScreen'),
  },
  NewAccount: {
    path: 'books/accounts/new',
    title: 'New account',
    permissions: ['accounts.create'],
    parent: 'Accounts',
    hidesTabBar: true,
    load: () => import('./NewAccountScreen'),
  },
  EditAccount: {
    path: 'books/accounts/:id/edit',
    title: 'Edit account',
    permissions: ['accounts.edit'],
    parent: 'Accounts',
    hidesTabBar: true,
    load: () => import('./EditAccountScreen'),
  },
  AccountLedger: {
    path: 'books/accounts/:accountId',
    title: 'Account ledger',
    permissions: ['journals.view'],
    parent: 'Accounts',
    hidesTabBar: true,
    load: () => import('./AccountLedgerScreen'),
  },
};
