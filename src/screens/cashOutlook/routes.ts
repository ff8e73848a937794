import type { AreaRoutes } from '../../navigation/types';

export type CashOutlookParams = {
  Obligations: undefined;
  CashProjection: undefined;
  CashProjectionWeek: { week: string };
};

export const cashOutlookRoutes: AreaRoutes<CashOutlookParams> = {
  Obligations: {
    path: 'purchases/obligations',
    title: 'Upcoming obligations',
    permissions: ['bills.view'],
    load: () => import('./ObligationsScreen'),
  },
  CashProjection: {
    path: 'reports/cash-projection',
    title: 'Cash projection',
    permissions: ['reports.view'],
    load: () => import('./CashProjectionScreen'),
  },
  CashProjectionWeek: {
    path: 'reports/cash-projection/:week',
    title: 'Cash projection by item',
    permissions: ['reports.view'],
    parent: 'CashProjection',
    load: () => import('./CashProjectionWeekScreen'),
  },
};
