import type { AreaRoutes } from '../../navigation/types';

export type DataManagementParams = {
  ExportData: undefined;
  DeleteOrganization: undefined;
  DeleteAccount: undefined;
};

const SETTINGS_CHILD = { parent: 'Settings', hidesTabBar: true } as const;

export const dataManagementRoutes: AreaRoutes<DataManagementParams> = {
  ExportData: {
    ...SETTINGS_CHILD,
    path: 'settings/export',
    title: 'Export data',
    permissions: ['organization.manage'],
    load: () => import('./ExportDataScreen'),
  },
  DeleteOrganization: {
    ...SETTINGS_CHILD,
    path: 'settings/delete-organization',
    title: 'Delete organization',
    permissions: ['organization.manage'],
    load: () => import('./DeleteOrganizationScreen'),
  },
  DeleteAccount: {
    ...SETTINGS_CHILD,
    path: 'settings/delete-account',
    title: 'Delete account',
    load: () => import('./DeleteAccountScreen'),
  },
};
