import type { AppBarAction } from '../../../components';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** False for a member who may not post depreciation. */
export function useRunAction(): AppBarAction | false {
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const onPress = () => chooseEntity(entity => navigation.navigate('RunDepreciation', { entityId: entity.id }));
  const action = { label: 'Run depreciation', icon: 'play-outline', needsConnection: true, onPress } as const;
  return useHasPermission('fixed_assets.post') && action;
}
