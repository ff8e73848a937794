import { EntityGate } from '../../../components/records';
import type { RouteProps } from '../../../navigation/types';
import { PoolEditor } from './PoolEditor';

export default function NewOverheadPoolScreen({ route, navigation }: RouteProps<'NewOverheadPool'>) {
  return (
    <EntityGate title="New overhead pool" entityId={route.params?.entityId}>
      {entity => <PoolEditor entity={entity} onDone={navigation.goBack} />}
    </EntityGate>
  );
}
