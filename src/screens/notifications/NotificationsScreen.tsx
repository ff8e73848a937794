import { StackActions } from '@react-navigation/native';
import { View } from 'react-native';
import type { MemberNotification } from '../../api/generated/api.schemas';
import {
  getListNotificationsQueryKey,
  listNotifications,
  useMarkNotificationsRead,
} from '../../api/generated/notifications';
import { Avatar, ListScreen, showErrorToast, Text, Touchable, tw, useListQuery } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGutter } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { getRouteForPath } from '../../navigation/linking';
import type { RouteProps } from '../../navigation/types';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { localizeText } from '../../utils/localizeText';
import { NOTIFICATION_CATEGORIES } from './categories';
import { MailSettingsSheet } from './MailSettingsSheet';

function NotificationRow({ notification, onPress }: { notification: MemberNotification; onPress: () => void }) {
  const { category, title, body, createdAt, isRead } = notification;
  const { icon, tone } = NOTIFICATION_CATEGORIES[category];
  return (
    <Touchable
      onPress={onPress}
      style={[tw`flex-row gap-3 border-b border-border bg-surface py-3`, { paddingHorizontal: useGutter() }]}
    >
      <Avatar icon={icon} tone={isRead ? 'neutral' : tone} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text weight={isRead ? 'regular' : 'bold'}>{localizeText(title)}</Text>
        <Text variant="secondary" numberOfLines={3}>
          {localizeText(body)}
        </Text>
      </View>
      <View style={tw`items-end gap-2`}>
        <Text variant="secondary">{formatTime(createdAt)}</Text>
        {!isRead && <View accessible role="img" aria-label="Unread" style={tw`h-2.5 w-2.5 rounded-full bg-primary`} />}
      </View>
    </Touchable>
  );
}

export default function NotificationsScreen({ navigation }: RouteProps<'Notifications'>) {
  const { orgId, organizationName, preview } = useOrganization();
  const settingsSheet = useDisclosure();
  const marking = useMarkNotificationsRead();
  const query = useListQuery({
    queryKey: getListNotificationsQueryKey(orgId),
    fetchPage: (cursor, signal) => listNotifications(orgId, { cursor }, undefined, signal),
  });

  function openNotification({ id, isRead, path }: MemberNotification) {
    if (!isRead && !preview) {
      // A failure leaves it unread, and must not keep the record from opening.
      marking.mutate({ orgId, data: { ids: [id] } });
    }
    const { name, params } = getRouteForPath(path);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <ListScreen
      title="Notifications"
      subtitle={organizationName}
      actions={[
        Boolean(query.data?.pages[0].unreadCount) && {
          label: 'Mark all as read',
          icon: 'check-all',
          isPrimary: true,
          needsConnection: true,
          isBusy: marking.isPending,
          onPress: () => marking.mutate({ orgId, data: {} }, { onError: error => showErrorToast(error) }),
        },
        { label: 'E-mail choices', icon: 'cog-outline', onPress: settingsSheet.open },
      ]}
      query={query}
      getKey={notification => notification.id}
      getSectionTitle={notification => formatRelativeDay(notification.createdAt)}
      renderItem={item => <NotificationRow notification={item} onPress={() => openNotification(item)} />}
      empty={{
        icon: 'bell-outline',
        title: 'No notifications yet',
        message: 'Requests that wait for you, decisions on your own and comments appear here.',
        action: { label: 'E-mail choices', variant: 'secondary', onPress: settingsSheet.open },
      }}
    >
      {settingsSheet.isOpen && <MailSettingsSheet onClose={settingsSheet.close} />}
    </ListScreen>
  );
}
