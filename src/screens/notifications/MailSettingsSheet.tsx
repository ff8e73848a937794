import { NotificationCategory } from '../../api/generated/api.schemas';
import { useGetNotificationSettings, useUpdateNotificationSettings } from '../../api/generated/notifications';
import { getErrorMessage } from '../../api/ApiError';
import { ActionRow, Banner, ListSkeleton, QueryBoundary, Sheet, Switch, Text } from '../../components';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useProfile } from '../../hooks/useOrganization';
import { NOTIFICATION_CATEGORIES } from './categories';

/** Each switch is saved at once. The sheet is open while mounted. */
export function MailSettingsSheet({ onClose }: { onClose: () => void }) {
  const { isOnline } = useConnectionStatus();
  const query = useGetNotificationSettings();
  const update = useUpdateNotificationSettings();
  // The choice that was sent shows before the query has been refetched.
  const settings = (update.isError ? undefined : update.variables?.data) ?? query.data;
  const mutedCategories = settings?.mutedMailCategories ?? [];

  function setMailEnabled(category: NotificationCategory, isEnabled: boolean) {
    const others = mutedCategories.filter(other => other !== category);
    update.mutate({ data: { mutedMailCategories: isEnabled ? others : [...others, category] } });
  }

  return (
    <Sheet
      isOpen
      title="E-mail me about"
      subtitle={useProfile().email}
      onClose={onClose}
      footer={<ActionRow actions={[{ label: 'Done', onPress: onClose }]} />}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={4} />} isCompact>
        {() =>
          Object.values(NotificationCategory).map(category => (
            <Switch
              key={category}
              label={NOTIFICATION_CATEGORIES[category].label}
              description={NOTIFICATION_CATEGORIES[category].description}
              value={!mutedCategories.includes(category)}
              isDisabled={!isOnline || update.isPending}
              onChange={isEnabled => setMailEnabled(category, isEnabled)}
            />
          ))
        }
      </QueryBoundary>
      {update.error && <Banner isInset tone="danger" message={getErrorMessage(update.error)} />}
      <Text variant="secondary">
        Everything still appears in the app. These choices apply in all your organizations.
      </Text>
    </Sheet>
  );
}
