import type { AreaRoutes } from '../../navigation/types';

export type NotificationParams = {
  Notifications: undefined;
};

export const notificationRoutes: AreaRoutes<NotificationParams> = {
  Notifications: { path: 'notifications', title: 'Notifications', load: () => import('./NotificationsScreen') },
};
