import { useGetFixedAsset } from '../../../api/generated/fixed-assets';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { AssetEditor } from './AssetEditor';

export default function EditFixedAssetScreen({ route, navigation }: RouteProps<'EditFixedAsset'>) {
  const query = useGetFixedAsset(useOrganization().orgId, route.params.id);
  return (
    <EditGate title="Edit asset" query={query} lockedMessage="Only an asset that is in use can be changed.">
      {(asset, entity) => <AssetEditor entity={entity} asset={asset} onSaved={() => navigation.goBack()} />}
    </EditGate>
  );
}
