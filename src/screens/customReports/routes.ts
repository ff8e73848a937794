import type { AreaRoutes } from '../../navigation/types';

export type CustomReportParams = {
  CustomReports: undefined;
  NewCustomReport: { template?: string; copyOf?: string } | undefined;
  CustomReport: { id: string; from?: string; to?: string };
  EditCustomReport: { id: string };
};

const editorRoute = { permissions: ['reports.manage'], parent: 'CustomReports', hidesTabBar: true } as const;

export const customReportRoutes: AreaRoutes<CustomReportParams> = {
  CustomReports: {
    path: 'reports/custom',
    title: 'Custom reports',
    permissions: ['reports.view'],
    parent: 'ReportsHome',
    load: () => import('./CustomReportsScreen'),
  },
  NewCustomReport: {
    ...editorRoute,
    path: 'reports/custom/new',
    title: 'New report',
    load: () => import('./editor/NewCustomReportScreen'),
  },
  CustomReport: {
    path: 'reports/custom/:id',
    title: 'Custom report',
    permissions: ['reports.view'],
    parent: 'CustomReports',
    load: () => import('./CustomReportScreen'),
  },
  EditCustomReport: {
    ...editorRoute,
    path: 'reports/custom/:id/edit',
    title: 'Edit report',
    load: () => import('./editor/EditCustomReportScreen'),
  },
};
