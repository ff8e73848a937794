import type { AppBarAction } from '../../components';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useHasPermission } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** False for a member who may not add assets. */
export function useNewAssetAction(): AppBarAction | false {
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const onPress = () => chooseEntity(entity => navigation.navigate('NewFixedAsset', { entityId: entity.id }));
  return (
    useHasPermission('fixed_assets.manage') && { label: 'New asset', icon: 'plus', needsConnection: true, onPress }
  );
}
