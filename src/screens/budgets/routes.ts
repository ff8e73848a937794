import type { AreaRoutes } from '../../navigation/types';

export type BudgetParams = {
  /** `year` is the calendar year in which the fiscal year starts. `entityId` applies under Consolidated. */
  Budgets: { entityId?: string; year?: string; view?: string } | undefined;
  EditBudget: { entityId: string; year: string; accountId?: string };
};

export const budgetRoutes: AreaRoutes<BudgetParams> = {
  Budgets: { path: 'budgets', title: 'Budgets', permissions: ['budgets.view'], load: () => import('./BudgetsScreen') },
  EditBudget: {
    path: 'budgets/:entityId/:year/edit',
    title: 'Edit budget',
    permissions: ['budgets.edit'],
    parent: 'Budgets',
    hidesTabBar: true,
    load: () => import('./editor/EditBudgetScreen'),
  },
};
