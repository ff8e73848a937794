import type { AppBarAction } from '../../../components';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function useInviteAction(): AppBarAction | false {
  const navigation = useAppNavigation();
  return (
    useHasPermission('members.manage') && {
      label: 'Invite member',
      icon: 'account-plus-outline',
      isPrimary: true,
      needsConnection: true,
      onPress: () => navigation.navigate('InviteMember'),
    }
  );
}
