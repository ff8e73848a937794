import type {
  MemberNotification,
  NotificationPage,
  NotificationSelection,
  NotificationSettings,
} from '../../../src/api/generated/api.schemas';
import type { InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';

export function registerNotificationHandlers(server: InMemoryServer, initial: readonly MemberNotification[] = []) {
  const notifications = initial.map(notification => ({ ...notification }));
  let settings: NotificationSettings = { mutedMailCategories: [] };

  server.on('GET /orgs/:orgId/notifications', (request): NotificationPage => {
    const unreadCount = notifications.filter(notification => !notification.isRead).length;
    return { ...getPage(notifications, request), unreadCount };
  });
  server.on<NotificationSelection>('POST /orgs/:orgId/notifications/read', ({ body: { ids } }) => {
    for (const notification of notifications) {
      notification.isRead ||= ids?.includes(notification.id) ?? true;
    }
  });
  server.on('GET /me/notification-settings', () => settings);
  server.on<NotificationSettings>('PATCH /me/notification-settings', ({ body }) => {
    settings = body;
    return settings;
  });
}
