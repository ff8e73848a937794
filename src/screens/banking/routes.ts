import type { AreaRoutes } from '../../navigation/types';

export type BankingParams = {
  BankAccounts: undefined;
  BankAccount: { id: string; status?: string };
  BankStatements: { id: string };
  BankReconciliations: { id: string };
  /** With `journalLineIds`, separated by commas, only `difference` is categorized. */
  CategorizeBankLine: { id: string; journalLineIds?: string; difference?: string };
  Reconciliation: { id: string };
  BankRules: undefined;
};

const permissions = ['reconciliations.view'] as const;
const recordRoute = { permissions, parent: 'BankAccounts', hidesTabBar: true } as const;

export const bankingRoutes: AreaRoutes<BankingParams> = {
  BankAccounts: {
    path: 'banking',
    title: 'Bank accounts',
    permissions,
    load: () => import('./accounts/BankAccountsScreen'),
  },
  BankAccount: {
    ...recordRoute,
    path: 'banking/accounts/:id',
    title: 'Bank account',
    load: () => import('./accounts/BankAccountScreen'),
  },
  BankStatements: {
    ...recordRoute,
    path: 'banking/accounts/:id/statements',
    title: 'Imported statements',
    load: () => import('./accounts/StatementsScreen'),
  },
  BankReconciliations: {
    ...recordRoute,
    path: 'banking/accounts/:id/reconciliations',
    title: 'Reconciliations',
    load: () => import('./reconciliation/ReconciliationsScreen'),
  },
  CategorizeBankLine: {
    ...recordRoute,
    path: 'banking/lines/:id/categorize',
    title: 'Categorize',
    permissions: ['reconciliations.edit'],
    load: () => import('./lines/CategorizeScreen'),
  },
  Reconciliation: {
    ...recordRoute,
    path: 'banking/reconciliations/:id',
    title: 'Reconciliation',
    load: () => import('./reconciliation/ReconciliationScreen'),
  },
  BankRules: { path: 'banking/rules', title: 'Bank rules', permissions, load: () => import('./rules/BankRulesScreen') },
};
