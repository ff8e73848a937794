import type { Action, EmptyStateProps } from '../../components';
import { useActiveEntities } from '../../hooks/useActiveEntities';
import { useHasPermission } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';

/** The action that starts a transaction, and what an empty screen shows while there is only one entity. */
export function useCreateAction(): { createAction: Action | false; singleEntityState?: EmptyStateProps } {
  const navigation = useAppNavigation();
  const canAddEntity = useCanOpenRoute()('NewEntity');
  const canPost = useHasPermission('intercompany.post');
  if (useActiveEntities().length < 2) {
    const singleEntityState: EmptyStateProps = {
      icon: 'domain',
      title: 'Intercompany needs two entities',
      message: 'Loans, recharges and sales between your entities post in both sets of books at once.',
      action: canAddEntity && { label: 'Add entity', onPress: () => navigation.push('NewEntity') },
    };
    return { createAction: false, singleEntityState };
  }
  const onPress = () => navigation.push('NewIntercompanyTransaction');
  return { createAction: canPost && { label: 'New transaction', needsConnection: true, onPress } };
}
