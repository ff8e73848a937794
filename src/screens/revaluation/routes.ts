import type { AreaRoutes } from '../../navigation/types';

export type RevaluationParams = {
  /** `month` is `YYYY-MM`. */
  Revaluation: { entityId?: string; month?: string } | undefined;
  ExchangeGains: { from?: string; to?: string } | undefined;
};

// prettier-ignore
export const revaluationRoutes: AreaRoutes<RevaluationParams> = {
  Revaluation: { path: 'books/revaluation', title: 'Revaluation', permissions: ['revaluations.view'], load: () => import('./RevaluationScreen') },
  ExchangeGains: { path: 'reports/exchange-gains', title: 'Exchange gains and losses', permissions: ['reports.view'], parent: 'ReportsHome', load: () => import('./ExchangeGainsScreen') },
};
