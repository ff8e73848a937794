import type { AreaRoutes } from '../../navigation/types';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: AreaRoutes<SettingsParams> = {
  Settings: { path: 'settings', title: 'Settings', load: () => import('./SettingsScreen') },
};
