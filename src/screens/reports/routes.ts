import type { AreaRoutes } from '../../navigation/types';

export type StatementParams = { from?: string; to?: string; interval?: string; compare?: string };

export type ReportParams = {
  CommandCenter: undefined;
  ReportsHome: undefined;
  ProfitAndLoss: StatementParams | undefined;
  BalanceSheet: StatementParams | undefined;
  CashFlow: StatementParams | undefined;
  TrialBalance: StatementParams | undefined;
  EntityBreakdown: { line: string; accountsOf?: string; from?: string; to?: string };
};

const reportRoute = { permissions: ['reports.view'], parent: 'ReportsHome' } as const;

export const reportRoutes: AreaRoutes<ReportParams> = {
  CommandCenter: {
    path: '',
    title: 'Command center',
    permissions: ['reports.view'],
    load: () => import('../commandCenter/CommandCenterScreen'),
  },
  ReportsHome: {
    path: 'reports',
    title: 'Reports',
    permissions: ['reports.view'],
    load: () => import('./ReportsHomeScreen'),
  },
  ProfitAndLoss: {
    ...reportRoute,
    path: 'reports/profit-and-loss',
    title: 'Profit & Loss',
    load: () => import('./ProfitAndLossScreen'),
  },
  BalanceSheet: {
    ...reportRoute,
    path: 'reports/balance-sheet',
    title: 'Balance Sheet',
    load: () => import('./BalanceSheetScreen'),
  },
  CashFlow: { ...reportRoute, path: 'reports/cash-flow', title: 'Cash Flow', load: () => import('./CashFlowScreen') },
  TrialBalance: {
    ...reportRoute,
    path: 'reports/trial-balance',
    title: 'Trial Balance',
    load: () => import('./TrialBalanceScreen'),
  },
  EntityBreakdown: {
    ...reportRoute,
    path: 'reports/entity-breakdown',
    requiredParams: ['line'],
    title: 'By entity',
    load: () => import('./EntityBreakdownScreen'),
  },
};
