import { useListNotifications } from '../../api/generated/notifications';
import { useOrganization } from '../../hooks/useOrganization';

export function useUnreadCount(): number | undefined {
  return useListNotifications(useOrganization().orgId, { limit: 1 }).data?.unreadCount;
}
