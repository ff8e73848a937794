import type { AreaRoutes } from '../../navigation/types';

export type SettingsParams = {
  Settings: undefined;
  AppLock: undefined;
  Formats: undefined;
};

export const settingsRoutes: AreaRoutes<SettingsParams> = {
  Settings: { path: 'settings', title: 'Settings', load: () => import('./SettingsScreen') },
  AppLock: { path: 'settings/app-lock', title: 'App lock', parent: 'Settings', load: () => import('./AppLockScreen') },
  Formats: {
    path: 'settings/formats',
    title: 'Dates and numbers',
    parent: 'Settings',
    load: () => import('./FormatsScreen'),
  },
};
