import type { AreaRoutes } from '../../navigation/types';

export type PeriodParams = { Periods: undefined };

export const periodRoutes: AreaRoutes<PeriodParams> = {
  Periods: {
    path: 'books/periods',
    title: 'Periods',
    permissions: ['periods.view'],
    load: () => import('./PeriodsScreen'),
  },
};
