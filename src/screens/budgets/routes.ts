import type { AreaRoutes } from '../../navigation/types';

export type BudgetParams = {
  /** `year` is the calendar year in which the fiscal year starts. `entityId` applies under Consolidated. */
  Budgets: { entityId?: string; year?: string; view?: string } | undefined;
  EditBudget: { entityId: string; year: string; accountId?: string };
  /** `month` is `YYYY-MM`. */
  BudgetVariance: { month?: string } | undefined;
  Forecast: { year?: string } | undefined;
};

export const budgetRoutes: AreaRoutes<BudgetParams> = {
  Budgets: { path: 'budgets', title: 'Budgets', permissions: ['budgets.view'], load: () => import('./BudgetsScreen') },
  BudgetVariance: {
    path: 'reports/budget-variance',
    title: 'Budget against actual',
    permissions: ['budgets.view'],
    parent: 'Budgets',
    load: () => import('./outlook/BudgetVarianceScreen'),
  },
  Forecast: {
    path: 'reports/forecast',
    title: 'Forecast',
    permissions: ['budgets.view'],
    parent: 'Budgets',
    load: () => import('./outlook/ForecastScreen'),
  },
  EditBudget: {
    path: 'budgets/:entityId/:year/edit',
    title: 'Edit budget',
    permissions: ['budgets.edit'],
    parent: 'Budgets',
    hidesTabBar: true,
    load: () => import('./editor/EditBudgetScreen'),
  },
};
