import { IconButton, type AppBarAction } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUnreadCount } from './useUnreadCount';

function useBellAction(): AppBarAction {
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return { label: 'Notifications', icon: 'bell-outline', count, onPress: () => navigation.navigate('Notifications') };
}

/** The bell of a home screen on a phone. A wide screen has `NotificationBell` in every app bar. */
export function useNotificationsAction(): AppBarAction | false {
  const action = useBellAction();
  return !useIsWide() && action;
}

export function NotificationBell() {
  return <IconButton {...useBellAction()} color="onPrimary" />;
}
