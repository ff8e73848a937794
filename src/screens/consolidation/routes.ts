import type { AreaRoutes } from '../../navigation/types';

export type ConsolidationParams = {
  ConsolidationWorksheet: { view?: string; from?: string; to?: string } | undefined;
  ConsolidationAdjustments: { open?: string } | undefined;
  NewConsolidationAdjustment: undefined;
  ConsolidationAdjustment: { id: string };
  AccountMapping: { entityId?: string; filter?: string } | undefined;
  GroupSettings: undefined;
};

// prettier-ignore
export const consolidationRoutes: AreaRoutes<ConsolidationParams> = {
  ConsolidationWorksheet: { path: 'consolidation', title: 'Consolidation worksheet', permissions: ['reports.view'], load: () => import('./WorksheetScreen') },
  ConsolidationAdjustments: { path: 'consolidation/adjustments', title: 'Consolidation adjustments', permissions: ['reports.view'], load: () => import('./AdjustmentsScreen') },
  NewConsolidationAdjustment: { path: 'consolidation/adjustments/new', title: 'New adjustment', permissions: ['consolidation.manage'], parent: 'ConsolidationAdjustments', hidesTabBar: true, load: () => import('./NewAdjustmentScreen') },
  ConsolidationAdjustment: { path: 'consolidation/adjustments/:id', title: 'Adjustment', permissions: ['reports.view'], parent: 'ConsolidationAdjustments', hidesTabBar: true, load: () => import('./AdjustmentScreen') },
  AccountMapping: { path: 'consolidation/mapping', title: 'Account mapping', permissions: ['accounts.view'], load: () => import('./AccountMappingScreen') },
  GroupSettings: { path: 'consolidation/settings', title: 'Group settings', permissions: ['organization.manage'], parent: 'Entities', hidesTabBar: true, load: () => import('./GroupSettingsScreen') },
};
