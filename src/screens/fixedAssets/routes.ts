import type { AreaRoutes } from '../../navigation/types';

export type FixedAssetParams = {
  FixedAssets: { status?: string } | undefined;
  /** With `billLineId`, the asset comes from that line of the bill `billId`. */
  NewFixedAsset: { entityId?: string; billId?: string; billLineId?: string } | undefined;
  /** Without `billId`, every bill's lines on fixed asset accounts. */
  AssetBillLines: { billId?: string } | undefined;
  FixedAsset: { id: string };
  EditFixedAsset: { id: string };
  DepreciationRuns: undefined;
  /** `month` is `YYYY-MM`. */
  RunDepreciation: { entityId?: string; month?: string } | undefined;
  FixedAssetRollForward: { from?: string; to?: string } | undefined;
  FixedAssetRegister: { to?: string } | undefined;
};

const viewRoute = { permissions: ['fixed_assets.view'], parent: 'FixedAssets' } as const;
const manageRoute = { permissions: ['fixed_assets.manage'], parent: 'FixedAssets', hidesTabBar: true } as const;

export const fixedAssetRoutes: AreaRoutes<FixedAssetParams> = {
  FixedAssets: {
    path: 'fixed-assets',
    title: 'Fixed assets',
    permissions: ['fixed_assets.view'],
    load: () => import('./FixedAssetsScreen'),
  },
  NewFixedAsset: {
    ...manageRoute,
    path: 'fixed-assets/new',
    title: 'New asset',
    load: () => import('./editor/NewFixedAssetScreen'),
  },
  AssetBillLines: {
    ...manageRoute,
    path: 'fixed-assets/bill-lines',
    title: 'Create from a bill',
    load: () => import('./AssetBillLinesScreen'),
  },
  FixedAsset: {
    ...viewRoute,
    path: 'fixed-assets/:id',
    title: 'Fixed asset',
    hidesTabBar: true,
    load: () => import('./asset/FixedAssetScreen'),
  },
  EditFixedAsset: {
    ...manageRoute,
    path: 'fixed-assets/:id/edit',
    title: 'Edit asset',
    load: () => import('./editor/EditFixedAssetScreen'),
  },
  DepreciationRuns: {
    ...viewRoute,
    path: 'depreciation',
    title: 'Depreciation',
    load: () => import('./depreciation/DepreciationRunsScreen'),
  },
  RunDepreciation: {
    path: 'depreciation/run',
    title: 'Run depreciation',
    permissions: ['fixed_assets.post'],
    parent: 'FixedAssets',
    hidesTabBar: true,
    load: () => import('./depreciation/RunDepreciationScreen'),
  },
  FixedAssetRollForward: {
    ...viewRoute,
    path: 'reports/fixed-asset-roll-forward',
    title: 'Fixed asset roll-forward',
    load: () => import('./reports/RollForwardScreen'),
  },
  FixedAssetRegister: {
    ...viewRoute,
    path: 'reports/fixed-asset-register',
    title: 'Fixed asset register',
    load: () => import('./reports/RegisterReportScreen'),
  },
};
