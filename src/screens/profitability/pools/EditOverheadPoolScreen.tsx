import { useGetOverheadPool } from '../../../api/generated/overhead-pools';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { PoolEditor } from './PoolEditor';

export default function EditOverheadPoolScreen({ route, navigation }: RouteProps<'EditOverheadPool'>) {
  const query = useGetOverheadPool(useOrganization().orgId, route.params.id);
  return (
    <EditGate title="Edit overhead pool" query={query} lockedMessage="Your role can't change overhead pools.">
      {(pool, entity) => <PoolEditor entity={entity} pool={pool} onDone={navigation.goBack} />}
    </EditGate>
  );
}
