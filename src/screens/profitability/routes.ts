import type { AreaRoutes } from '../../navigation/types';

export type FilterName = 'customer' | 'job' | 'project' | 'product' | 'class' | 'onlyEntity';

type SettingName =
  | 'layout'
  | 'display'
  | 'dimension'
  | 'across'
  | 'measure'
  | 'from'
  | 'to'
  | 'compare'
  | 'allocate'
  | 'excludedPools'
  | 'lossesOnly';

export type SettingParams = Partial<Record<SettingName | FilterName, string>>;
export type StatementParams = SettingParams & {
  row?: string;
  /** The dimension whose filter is a column of the pivot. */
  pivotAcross?: string;
};

export type ProfitabilityParams = {
  Profitability: SettingParams | undefined;
  ProfitStatement: StatementParams | undefined;
  ProfitLines: (StatementParams & { account?: string; openOnly?: string }) | undefined;
  OverheadPools: undefined;
  NewOverheadPool: { entityId?: string } | undefined;
  EditOverheadPool: { id: string };
};

const poolFormRoute = { permissions: ['reports.manage'], parent: 'Profitability', hidesTabBar: true } as const;

export const profitabilityRoutes: AreaRoutes<ProfitabilityParams> = {
  Profitability: {
    path: 'reports/profitability',
    title: 'Profitability',
    permissions: ['reports.view'],
    load: () => import('./ProfitabilityScreen'),
  },
  ProfitStatement: {
    path: 'reports/profitability/statement',
    title: 'Profitability',
    permissions: ['reports.view'],
    parent: 'Profitability',
    load: () => import('./ProfitStatementScreen'),
  },
  ProfitLines: {
    path: 'reports/profitability/lines',
    title: 'Lines',
    permissions: ['journals.view'],
    parent: 'Profitability',
    hidesTabBar: true,
    load: () => import('./lines/ProfitLinesScreen'),
  },
  OverheadPools: {
    path: 'reports/overhead-pools',
    title: 'Overhead pools',
    permissions: ['reports.view'],
    parent: 'Profitability',
    load: () => import('./pools/OverheadPoolsScreen'),
  },
  NewOverheadPool: {
    ...poolFormRoute,
    path: 'reports/overhead-pools/new',
    title: 'New overhead pool',
    load: () => import('./pools/NewOverheadPoolScreen'),
  },
  EditOverheadPool: {
    ...poolFormRoute,
    path: 'reports/overhead-pools/:id/edit',
    title: 'Edit overhead pool',
    load: () => import('./pools/EditOverheadPoolScreen'),
  },
};
