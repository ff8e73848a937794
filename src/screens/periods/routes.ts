import type { AreaRoutes } from '../../navigation/types';

export type PeriodParams = {
  Periods: undefined;
  /** `month` is `YYYY-MM`, and defaults to last month. */
  CloseCenter: { month?: string } | undefined;
  CloseChecklist: { entityId: string; month: string };
};

export const periodRoutes: AreaRoutes<PeriodParams> = {
  Periods: {
    path: 'books/periods',
    title: 'Periods',
    permissions: ['periods.view'],
    load: () => import('./PeriodsScreen'),
  },
  CloseCenter: {
    path: 'close',
    title: 'Close center',
    permissions: ['periods.view'],
    load: () => import('./board/CloseCenterScreen'),
  },
  CloseChecklist: {
    path: 'close/:entityId/:month',
    title: 'Close checklist',
    permissions: ['periods.view'],
    parent: 'CloseCenter',
    hidesTabBar: true,
    load: () => import('./checklist/CloseChecklistScreen'),
  },
};
