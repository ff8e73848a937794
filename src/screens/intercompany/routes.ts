import type { AreaRoutes } from '../../navigation/types';

export type IntercompanyListParams = { kind?: string; open?: string };

export type NewIntercompanyParams = {
  kind?: string;
  fromId?: string;
  toId?: string;
  currency?: string;
  amount?: string;
};

export type IntercompanyParams = {
  Intercompany: IntercompanyListParams | undefined;
  IntercompanyBalances: { to?: string } | undefined;
  IntercompanyMatching: { entityId?: string; to?: string } | undefined;
  NewIntercompanyTransaction: NewIntercompanyParams | undefined;
  IntercompanyTransaction: { id: string };
};

const permissions = ['intercompany.view'] as const;

// prettier-ignore
export const intercompanyRoutes: AreaRoutes<IntercompanyParams> = {
  Intercompany: { path: 'intercompany', title: 'Intercompany', permissions, load: () => import('./TransactionsScreen') },
  IntercompanyBalances: { path: 'intercompany/balances', title: 'Who owes whom', permissions, load: () => import('./BalancesScreen') },
  IntercompanyMatching: { path: 'intercompany/matching', title: 'Intercompany matching', permissions, load: () => import('./matching/MatchingScreen') },
  NewIntercompanyTransaction: { path: 'intercompany/new', title: 'New intercompany transaction', permissions: ['intercompany.post'], parent: 'Intercompany', hidesTabBar: true, load: () => import('./editor/NewTransactionScreen') },
  IntercompanyTransaction: { path: 'intercompany/:id', title: 'Intercompany transaction', permissions, parent: 'Intercompany', hidesTabBar: true, load: () => import('./TransactionScreen') },
};
